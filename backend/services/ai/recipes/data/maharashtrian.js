// The format is described in ../recipeBase.js.
export default `
# side
Batata bhaji | बटाट्याची भाजी | बटाटा भाजी, sukhi batata bhaji, पिवळी बटाटा भाजी, dry aloo : *potato 9, onion 1.5, @bhaji, lemon 6
Batata rassa | बटाटा रस्सा | aloo curry, aloo masala : *potato 7, tomato 2, @vatan, goda 80
Bharli vangi | भरली वांगी | bharla vanga, stuffed brinjal, baingan masala, bharwa baingan : *brinjal 7, peanut 0.8, sesame 0.2, @vatan, goda 120, jaggery 0.2
Vangi batata bhaji | वांगी बटाटा भाजी | aloo baingan : *brinjal 5, potato 3.5, @usal
Vangyache bharit | वांग्याचे भरीत | baingan bharta, bharit, Khandeshi bharit : *brinjal 11, spring-onion 1.5, peanut 0.4, garlic 0.2, @bhaji
Flower batata bhaji | फ्लॉवर बटाटा भाजी | aloo gobi, flower bhaji : *cauliflower 6, potato 3.5, @dry
Kobichi bhaji | कोबीची भाजी | cabbage bhaji : *cabbage 9, chana-dal 0.4, @bhaji
Bhendi bhaji | भेंडीची भाजी | bhindi fry : *okra 8, onion 1.5, kokum 0.05, @bhaji
Tondli bhaji | तोंडलीची भाजी | : *tondli 8, peanut 0.4, goda 80, @bhaji
Gavar bhaji | गवारीची भाजी | : *gavar 7, peanut 0.5, garlic 0.15, goda 80, @bhaji
Methi bhaji | मेथीची भाजी | : *methi 7, onion 2, moong-dal 0.6, garlic 0.2, @bhaji
Bhoplyachi bhaji | भोपळ्याची भाजी | lal bhopla bhaji : *pumpkin 9, jaggery 0.2, coconut 2, @bhaji
Aluchi patal bhaji | अळूची पातळ भाजी | alu fadfade, अळूचं फदफदं, अळूची भाजी, aluchi bhaji : alu-leaf 4, chana-dal 0.4, peanut 0.5, besan 0.4, tamarind 0.2, jaggery 0.6, goda 100, @phodni
Palak patal bhaji | पालकाची पातळ भाजी | palak bhaji : *spinach 5, chana-dal 0.4, peanut 0.4, besan 0.4, garlic 0.15, @bhaji
Matki usal | मटकीची उसळ | usal, matki bhaji : *matki 3.5, @usal
Moong usal | मुगाची उसळ | : *moong 3.5, @usal
Chavli usal | चवळीची उसळ | chavli bhaji : *chavli 3.5, @usal
Vatana usal | वाटाण्याची उसळ | : *vatana 3.5, @usal
Matar usal | मटार उसळ | : *peas 7, @usal
Harbhara usal | हरभऱ्याची उसळ | kala chana usal, chana usal : *kala-chana 3.5, @usal
Valache birde | वालाचे बिरडे | dalimbi usal, डाळिंबी उसळ : *val 3.5, @usal, kokum 0.06, jaggery 0.2
Akkha masoor | अख्खा मसूर | masoor usal : *masoor 3.5, @gravy, kanda-lasun 100
Pithla | पिठलं | pithale, पिठले : besan 2.5, onion 2, garlic 0.2, @bhaji
Zunka | झुणका | jhunka : besan 3.2, onion 3.5, garlic 0.2, @bhaji, oil 0.4
Shev bhaji | शेव भाजी | sev tamatar : sev 3, tomato 1.5, @vatan, kala-masala 150
Patodi rassa | पाटवडी रस्सा | patwadi, पातोडी : besan 2.5, @vatan, kala-masala 150
Masvadi | मासवडी | maswadi rassa : besan 2.5, sesame 0.5, peanut 0.4, @vatan 1.3, kala-masala 150
Kurma bhaji | कुर्मा भाजी | veg kurma, veg korma, kurma : *@veg, potato 2, tomato 1.5, @vatan, garam 70
Varan | वरण | sadha varan, plain dal, dal, gode varan : toor 2.5, turmeric 25, hing 10, jaggery 0.1, ghee 0.3, salt 0.11
Amti | आमटी | dal amti, phodniche varan, फोडणीचे वरण : toor 2.5, @phodni, goda 100, tamarind 0.15, jaggery 0.35, coriander 0.2
Katachi amti | कटाची आमटी | : chana-dal 1, @phodni, dry-coconut 0.3, goda 120, red-chilli 70, tamarind 0.2, jaggery 0.4
Kadhi | कढी | takachi kadhi, ताकाची कढी, Gujarati kadhi : curd 5, besan 0.5, ginger 0.1, chilli 0.1, sugar 0.2, @phodni 0.7
Tomato saar | टोमॅटो सार | saar : tomato 7, coconut 4, jaggery 0.3, chilli 0.08, @phodni 0.7
Danyachi amti | दाण्याची आमटी | shengdana amti, शेंगदाणा आमटी : peanut 2.2, ghee 0.25, cumin 40, chilli 0.12, kokum 0.06, jaggery 0.2, salt 0.1
Upvas batata bhaji | उपवासाची बटाटा भाजी | upvas bhaji : *potato 9, peanut 0.8, ghee 0.5, cumin 50, chilli 0.15, lemon 6, salt 0.12
Ratalyacha kees | रताळ्याचा कीस | : sweet-potato 9, peanut 0.9, ghee 0.5, cumin 50, chilli 0.15, salt 0.1
Veg keema | व्हेज खिमा | veg keema masala : *@veg, peas 1, @gravy
# rice
Steamed rice | साधा भात | rice, plain rice, white rice, steam rice, पांढरा भात, Indrayani rice, इंद्रायणी भात : rice 6, salt 0.06
Masale bhat | मसाले भात | masala rice : rice 5, *tondli 1.5, peas 1, potato 1, cashew 0.15, goda 180, coconut 2, ghee 0.3, @bhaji
Vangi bhat | वांगी भात | : rice 5, *brinjal 3, goda 180, dry-coconut 0.3, @bhaji
Dal khichdi | डाळ खिचडी | khichdi, moong dal khichdi : rice 4, moong-dal 2, ghee 0.5, @dal
Narali bhat | नारळी भात | : basmati 3, coconut 8, jaggery 3, ghee 0.5, raisin 0.15, @nuts
Bhagar | भगर | varai bhat, वरईचा भात, वरीचे तांदूळ : bhagar 4.5, potato 1.5, peanut 0.7, ghee 0.4, cumin 40, chilli 0.12, salt 0.1
# bread
Chapati | चपाती | poli, पोळी, roti, ghadichi poli, tawa roti : atta 6, oil 0.6, salt 0.07
Puri | पुरी | : atta 5, rava 0.3, oil 2.5, salt 0.07
Jowar bhakri | ज्वारीची भाकरी | bhakri, jwari bhakri, jowar roti : jowar 8, salt 0.04
Bajra bhakri | बाजरीची भाकरी | bajri bhakri, bajra roti : bajra 8, sesame 0.1, salt 0.04
Tandlachi bhakri | तांदळाची भाकरी | rice bhakri : rice-flour 7, salt 0.05
Thalipeeth | थालीपीठ | : bhajani 5, onion 2, coriander 0.3, oil 1.2, red-chilli 60, salt 0.1
Upvas thalipeeth | उपवासाचे थालीपीठ | sabudana thalipeeth : sabudana 2.5, rajgira 1.5, potato 3, peanut 1, ghee 0.8, cumin 40, chilli 0.12, salt 0.1
Rajgira puri | राजगिरा पुरी | upvas puri : rajgira 4.5, potato 1.5, oil 2.2, salt 0.07
Malvani vade | मालवणी वडे | : rice-flour 4.5, urad 0.7, besan 0.5, fennel 40, oil 2.5, salt 0.09
# relish
Kakdi koshimbir | काकडीची कोशिंबीर | koshimbir, khamang kakdi, खमंग काकडी : *cucumber 4, curd 1.5, peanut 0.4, chilli 0.05, coriander 0.1, sugar 0.1, salt 0.05
Panchamrut | पंचामृत | : peanut 0.4, dry-coconut 0.3, sesame 0.2, tamarind 0.25, jaggery 0.7, chilli 0.15, goda 40, @phodni 0.3
Mirchi thecha | मिरचीचा ठेचा | thecha, kharda, खर्डा : chilli 0.8, garlic 0.25, peanut 0.3, oil 0.15, salt 0.04
Shengdana chutney | शेंगदाणा चटणी | peanut chutney : peanut 1, garlic 0.1, red-chilli 70, salt 0.03
Green chutney | हिरवी चटणी | pudina chutney, chutney : coriander 0.9, mint 0.4, chilli 0.15, coconut 2, lemon 8, salt 0.04
Pickle | लोणचे | achar, mango pickle, लोणचं : pickle 1
Papad | पापड | fried papad, papad fry : papad 110, oil 0.5
`;
