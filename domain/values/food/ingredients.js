// key | English | Marathi | other names | unit | the smallest amount that a shop sells, in that unit | grams a piece
// Headings group them; `meat` is what makes a dish non-veg, and Jain cooking leaves out `roots`.
export default `
# grains
rice | Rice | तांदूळ | tandul, chawal, kolam rice | kg | 1
basmati | Basmati rice | बासमती तांदूळ | basmati, बासमती | kg | 1
atta | Wheat flour | गव्हाचे पीठ | atta, कणीक, आटा | kg | 1
maida | Maida | मैदा | refined flour, plain flour | kg | 0.5
besan | Besan | बेसन | gram flour, डाळीचे पीठ | kg | 0.5
rava | Rava | रवा | semolina, sooji | kg | 0.5
rice-flour | Rice flour | तांदळाचे पीठ | तांदूळ पिठी | kg | 0.5
jowar | Jowar flour | ज्वारीचे पीठ | jwari flour | kg | 1
bajra | Bajra flour | बाजरीचे पीठ | bajri flour | kg | 1
bhajani | Thalipeeth bhajani | थालीपीठ भाजणी | भाजणी | kg | 0.5
cornflour | Cornflour | कॉर्नफ्लोअर | corn starch | kg | 0.1
poha | Poha | पोहे | flattened rice, pohe | kg | 0.5
murmura | Puffed rice | चुरमुरे | murmura, कुरमुरे | kg | 0.25
sabudana | Sabudana | साबुदाणा | sago | kg | 0.5
bhagar | Bhagar | भगर | varai, वरई | kg | 0.5
rajgira | Rajgira flour | राजगिऱ्याचे पीठ | amaranth flour, राजगिरा पीठ | kg | 0.25
dalia | Broken wheat | दलिया | lapsi rava, लापशी रवा | kg | 0.5
vermicelli | Vermicelli | शेवया | sevai, shevaya | kg | 0.2
noodles | Noodles | नूडल्स | hakka noodles | kg | 0.5
pasta | Pasta | पास्ता | penne, macaroni | kg | 0.5
# pulses
toor | Toor dal | तूर डाळ | tur dal, arhar dal, तुरीची डाळ | kg | 0.5
moong-dal | Moong dal | मूग डाळ | mug dal, मुगाची डाळ | kg | 0.5
chana-dal | Chana dal | हरभरा डाळ | चणा डाळ | kg | 0.5
urad | Urad dal | उडीद डाळ | udid dal | kg | 0.25
black-urad | Whole black urad | काळे उडीद | sabut urad | kg | 0.5
masoor | Whole masoor | अख्खा मसूर | masoor, मसूर | kg | 0.5
moong | Whole moong | मूग | green gram, moong | kg | 0.5
matki | Matki | मटकी | moth beans | kg | 0.5
chavli | Chavli | चवळी | black-eyed peas, lobia | kg | 0.5
val | Val | वाल | field beans, डाळिंबी | kg | 0.5
vatana | Dried white peas | पांढरा वाटाणा | white vatana | kg | 0.5
kala-chana | Black chana | हरभरा | kala chana, काळे चणे | kg | 0.5
chole | Kabuli chana | काबुली चणे | chickpeas, chole, छोले | kg | 0.5
rajma | Rajma | राजमा | kidney beans | kg | 0.5
soya | Soya chunks | सोया वडी | soyabean, सोयाबीन | kg | 0.2
# roots
onion | Onion | कांदा | kanda, pyaz, onions, कांदे | kg | 1
potato | Potato | बटाटा | batata, aloo, potatoes, बटाटे | kg | 1
sweet-potato | Sweet potato | रताळे | ratale, रताळी | kg | 0.5
potato-chivda | Potato chivda | बटाटा चिवडा | farali chivda | kg | 0.25
garlic | Garlic | लसूण | lasun | kg | 0.25
ginger | Ginger | आले | adrak, आलं | kg | 0.1
carrot | Carrot | गाजर | gajar, carrots | kg | 0.5
beet | Beetroot | बीट | beet | kg | 0.5
spring-onion | Spring onion | कांद्याची पात | कांदा पात | kg | 0.25
mushroom | Mushroom | मशरूम | mushrooms, अळंबी | kg | 0.2
# vegetables and fruit
tomato | Tomato | टोमॅटो | tomatoes, tamatar | kg | 1
chilli | Green chilli | हिरवी मिरची | green chillies, hirvi mirchi | kg | 0.1
coriander | Coriander leaves | कोथिंबीर | kothimbir, coriander | kg | 0.1
curry-leaf | Curry leaves | कढीपत्ता | kadipatta, कढीलिंब | g | 50
mint | Mint | पुदिना | pudina | kg | 0.1
lemon | Lemon | लिंबू | limbu, lime, lemons | pcs | 5 | 35
coconut | Coconut | नारळ | naral, fresh coconut, ओले खोबरे | pcs | 1 | 250
peas | Green peas | मटार | matar, peas | kg | 0.5
cauliflower | Cauliflower | फ्लॉवर | gobi, flower | kg | 0.5
cabbage | Cabbage | कोबी | kobi, patta gobi | kg | 0.5
capsicum | Capsicum | ढोबळी मिरची | shimla mirchi, सिमला मिरची | kg | 0.25
beans | French beans | फरसबी | beans, श्रावण घेवडा | kg | 0.25
brinjal | Brinjal | वांगी | vangi, baingan, eggplant | kg | 0.5
okra | Okra | भेंडी | bhendi, bhindi, lady finger | kg | 0.5
spinach | Spinach | पालक | palak | kg | 0.25
methi | Fenugreek leaves | मेथी | methi | kg | 0.25
alu-leaf | Colocasia leaves | अळूची पाने | अळू | kg | 0.25
dudhi | Bottle gourd | दुधी भोपळा | dudhi, lauki | kg | 0.5
pumpkin | Red pumpkin | लाल भोपळा | pumpkin | kg | 0.5
tondli | Ivy gourd | तोंडली | tondli, tendli | kg | 0.25
gavar | Cluster beans | गवार | gavar | kg | 0.25
drumstick | Drumstick | शेवग्याच्या शेंगा | shevga, शेवगा | kg | 0.25
cucumber | Cucumber | काकडी | kakdi | kg | 0.5
corn | Sweet corn | मक्याचे दाणे | corn, स्वीट कॉर्न | kg | 0.5
baby-corn | Baby corn | बेबी कॉर्न | | kg | 0.2
raw-mango | Raw mango | कैरी | kairi | kg | 0.5
raw-banana | Raw banana | कच्ची केळी | plantain | kg | 0.5
mango | Mango pulp | आंब्याचा रस | मँगो पल्प | kg | 0.85
sitaphal | Custard apple pulp | सीताफळाचा गर | sitaphal pulp | kg | 0.5
strawberry | Strawberry | स्ट्रॉबेरी | strawberries | kg | 0.25
banana | Banana | केळी | bananas, kela | pcs | 6 | 100
apple | Apple | सफरचंद | apples | kg | 0.5
pineapple | Pineapple | अननस | ananas | kg | 1
pomegranate | Pomegranate | डाळिंब | anar | kg | 0.5
watermelon | Watermelon | कलिंगड | tarbuj | kg | 1
mosambi | Sweet lime | मोसंबी | mosambi | kg | 1
guava | Guava | पेरू | peru | kg | 0.5
orange | Orange | संत्री | oranges | kg | 1
# dairy
milk | Milk | दूध | dudh | L | 0.5
curd | Curd | दही | dahi, yogurt | kg | 0.5
chakka | Chakka | चक्का | hung curd | kg | 0.5
paneer | Paneer | पनीर | cottage cheese | kg | 0.25
khava | Khava | खवा | khoya, mawa, मावा | kg | 0.25
cream | Fresh cream | क्रीम | cream, malai | L | 0.25
butter | Butter | बटर | लोणी | kg | 0.1
ghee | Ghee | तूप | tup, साजूक तूप | kg | 0.5
cheese | Cheese | चीज | | kg | 0.2
ice-cream | Ice cream | आईस्क्रीम | | L | 1
# meat
chicken | Chicken | चिकन | कोंबडी | kg | 0.5
mutton | Mutton | मटण | goat meat | kg | 0.25
keema | Mutton mince | खिमा | keema, kheema | kg | 0.25
fish | Fish | मासे | मासा, मच्छी | kg | 0.5
prawns | Prawns | कोळंबी | kolambi, shrimp | kg | 0.25
egg | Eggs | अंडी | egg, anda, अंडे | pcs | 6 | 50
# groceries
oil | Oil | तेल | cooking oil, refined oil, गोडेतेल | L | 1
sugar | Sugar | साखर | sakhar | kg | 1
jaggery | Jaggery | गूळ | gul, gud | kg | 0.5
salt | Salt | मीठ | namak | kg | 1
peanut | Peanuts | शेंगदाणे | groundnuts, shengdana | kg | 0.25
dry-coconut | Dry coconut | सुके खोबरे | khobra, copra, खोबरे | kg | 0.25
cashew | Cashews | काजू | kaju, cashew | kg | 0.1
almond | Almonds | बदाम | badam, almond | kg | 0.1
pista | Pistachios | पिस्ता | pista | g | 50
raisin | Raisins | बेदाणे | kishmish, मनुका | kg | 0.1
magaz | Melon seeds | मगज बी | magaz | kg | 0.1
sesame | Sesame | तीळ | til | kg | 0.1
tamarind | Tamarind | चिंच | imli | kg | 0.1
kokum | Kokum | आमसूल | कोकम | kg | 0.1
dates | Dates | खजूर | khajur | kg | 0.25
sev | Sev | शेव | shev | kg | 0.25
farsan | Farsan | फरसाण | | kg | 0.5
boondi | Boondi | खारी बुंदी | | kg | 0.25
papad | Papad | पापड | | pcs | 25 | 10
pickle | Pickle | लोणचे | achar | kg | 0.5
pav | Pav | पाव | ladi pav | pcs | 6 | 35
bread | Bread slices | ब्रेड स्लाइस | bread, ब्रेड | pcs | 20 | 22
crumbs | Breadcrumbs | ब्रेडचा चुरा | | kg | 0.2
chaat-puri | Chaat puris | पाणीपुरीच्या पुऱ्या | | pcs | 50 | 4
soy-sauce | Soy sauce | सोया सॉस | | ml | 200
chilli-sauce | Chilli sauce | चिली सॉस | | ml | 200
vinegar | Vinegar | व्हिनेगर | | ml | 200
ketchup | Tomato ketchup | टोमॅटो सॉस | tomato sauce | kg | 0.5
schezwan | Schezwan sauce | शेजवान सॉस | | kg | 0.25
tea | Tea powder | चहा पावडर | tea, चहापत्ती | g | 250
coffee | Instant coffee | कॉफी पावडर | coffee, कॉफी | g | 50
custard | Custard powder | कस्टर्ड पावडर | | g | 100
kokum-syrup | Kokum syrup | कोकम सिरप | | L | 0.5
rose-syrup | Rose syrup | रोझ सिरप | | L | 0.75
soda-water | Soda water | सोडा वॉटर | club soda | L | 0.75
soda | Baking soda | खाण्याचा सोडा | | g | 50
baking-powder | Baking powder | बेकिंग पावडर | | g | 50
# spices
turmeric | Turmeric | हळद | haldi, turmeric powder | g | 100
red-chilli | Red chilli powder | लाल तिखट | chilli powder, मिरची पावडर, तिखट | g | 100
dry-chilli | Dry red chillies | सुक्या लाल मिरच्या | | g | 50
dhana | Coriander powder | धणे पूड | dhania powder, धने पावडर | g | 100
cumin | Cumin | जिरे | jeera, cumin seeds | g | 50
mustard | Mustard seeds | मोहरी | mohari, rai | g | 50
hing | Hing | हिंग | asafoetida | g | 25
ajwain | Ajwain | ओवा | ova, carom seeds | g | 50
fennel | Fennel | बडीशेप | saunf | g | 50
pepper | Black pepper | काळी मिरी | मिरी | g | 50
cardamom | Cardamom | वेलची | elaichi, वेलदोडा | g | 10
nutmeg | Nutmeg | जायफळ | jaiphal | g | 10
saffron | Saffron | केशर | kesar | g | 1
whole-spice | Whole spices | खडा मसाला | khada masala | g | 50
kasuri | Kasuri methi | कसुरी मेथी | | g | 25
herbs | Mixed herbs | मिक्स हर्ब्स | oregano | g | 25
garam | Garam masala | गरम मसाला | | g | 50
goda | Goda masala | गोडा मसाला | | g | 50
kanda-lasun | Kanda lasun masala | कांदा लसूण मसाला | Kolhapuri masala | g | 100
malvani | Malvani masala | मालवणी मसाला | | g | 100
kala-masala | Kala masala | काळा मसाला | | g | 100
chaat | Chaat masala | चाट मसाला | | g | 50
chole-masala | Chole masala | छोले मसाला | | g | 100
pav-masala | Pav bhaji masala | पावभाजी मसाला | | g | 100
sambar | Sambar masala | सांबार मसाला | sambar powder | g | 100
biryani | Biryani masala | बिर्याणी मसाला | | g | 50
tandoori | Tandoori masala | तंदुरी मसाला | | g | 100
`;
