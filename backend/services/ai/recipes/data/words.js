// The words that dish names are made of. Each group means one thing, and its first word stands for it.

/** Words for an ingredient that can be a dish's main one. The first is its key, or the key of a base. */
export const MAIN_INGREDIENTS = {
    savoury: `
        veg vegetable vegetables veggie व्हेज वेज व्हेजिटेबल | paneer पनीर | mushroom मशरूम अळंबी | corn कॉर्न मका
        baby-corn babycorn बेबीकॉर्न | potato aloo alu batata batate batatyachi आलू बटाटा बटाटे बटाट्याची
        cauliflower gobi gobhi flower फ्लॉवर गोबी | cabbage kobi कोबी | peas matar mutter मटार मटर
        brinjal vangi vanga vange baingan वांगी वांगे वांगं वांग्याची वांग्याचे बैंगन | okra bhendi bhindi भेंडी
        spinach saagwala palak पालक | methi मेथी | capsicum shimla ढोबळी सिमला | tondli tendli तोंडली | gavar गवार
        drumstick shevga शेवगा शेवग्याची | dudhi lauki दुधी | pumpkin bhopla भोपळा | carrot gajar गाजर | beet beetroot बीट
        tomato tamatar टोमॅटो | onion kanda kande pyaz कांदा कांदे ओनियन | cucumber kakdi काकडी | cheese चीज
        soya soyabean सोया सोयाबीन | cashew kaju काजू | matki मटकी | moong mung मूग मुगाची | chavli चवळी | rajma राजमा
        chole chhole chana छोले चना | masoor मसूर
        chicken murgh murg tangdi kombdi तंगडी चिकन मुर्ग कोंबडी | mutton gosht lamb मटण मटन | keema kheema खिमा
        fish machhi surmai pomfret paplet bangda rawas bombil फिश मासे मच्छी माशाचे सुरमई पापलेट बांगडा रावस बोंबील
        prawns prawn kolambi jhinga कोळंबी प्रॉन्स झिंगा | egg eggs anda andi अंडा अंडी अंड्याची एग`,
    fruit: `
        mango amba aam मँगो आंबा आंब्याचा | sitaphal सीताफळ | strawberry स्ट्रॉबेरी | pineapple ananas अननस पायनॅपल
        apple सफरचंद | banana kela केळी | orange santra संत्रा ऑरेंज | watermelon kalingad कलिंगड
        mosambi मोसंबी | guava peru पेरू | pomegranate anar dalimb अनार डाळिंब`,
};

/** The weight of an ingredient that stands in for 1 kg of paneer or fresh vegetables, where it is not 1. Dry pulses swell. */
export const BULK = {
    soya: 0.35,
    cashew: 0.5,
    cheese: 0.5,
    matki: 0.55,
    moong: 0.55,
    chavli: 0.55,
    rajma: 0.55,
    chole: 0.55,
    masoor: 0.55,
    vatana: 0.55,
    val: 0.55,
    'kala-chana': 0.55,
    boondi: 0.4,
    rice: 0.5,
    vermicelli: 0.5,
    chicken: 2.2,
    mutton: 2.1,
    fish: 2,
    prawns: 1.6,
    keema: 1.6,
    egg: 1.4,
    watermelon: 1.3,
};

// `non` stands for any meat that the ingredient list lacks.
export const SAME_WORDS = `
    rice bhat bhaat chawal भात राईस राइस | sabzi bhaji subji sabji भाजी सब्जी
    pakoda pakora pakode bhajji bhajiya bhajia भजी पकोडा पकोडे | masala curry gravy मसाला करी ग्रेव्ही
    kadai kadhai karahi कढई कढाई | kadhi kadi कढी | dal daal डाळ दाल | pulao pulav pilaf पुलाव
    biryani biriyani बिर्याणी बिरयानी | ladoo laddu ladu लाडू लड्डू | korma kurma कुर्मा कोरमा | jeera zeera jira जिरा जीरा
    kabab kebab kababs kebabs कबाब | sharbat sarbat sherbet सरबत | vada wada vade वडा वडे | pav pao पाव
    mix mixed मिक्स | chilli chilly chili चिली | fry फ्राय | fried फ्राईड | soup shorba सूप शोरबा | juice ज्यूस | roll rolls रोल
    schezwan szechuan shezwan sichuan शेजवान | makhani makhni मखनी माखनी | sukka sukha सुक्का सुके | poha pohe पोहे पोहा
    dosa dosai डोसा | barfi burfi बर्फी | pattice patties patis पॅटिस | milkshake shake मिल्कशेक शेक | tea chai चहा
    bharli bharleli bharla bharwa stuffed भरली भरलेली | bhatura bhature भटुरा भटुरे
    non नॉन crab lobster squid duck beef pork kaleji कलेजी
    chutney chatni चटणी | salad सॅलड सलाड | balls ball बॉल बॉल्स | coconut naral नारळ नारळाची कोकोनट | plain sadha sada साधा प्लेन
    sev shev शेव | curd dahi दही | garlic lasuni lasooni गार्लिक लसूणी | butter बटर | upvas उपवासाची उपवासाचे उपवासाचा | lemon limbu nimbu लिंबू लेमन`;

/** Names for a restaurant gravy. With a main ingredient, one of them makes a kind of "masala". */
export const GRAVY_STYLES = `
    lababdar लबाबदार | pasanda पसंदा | angara अंगारा | maratha मराठा | jaipuri जयपुरी | hyderabadi हैदराबादी | patiala पतियाळा
    peshawari पेशावरी | lajawab लाजवाब | maharaja महाराजा | toofani तुफानी | bhuna भुना | tawa तवा | achari अचारी
    dopyaza दोप्याजा | amritsari अमृतसरी | chettinad चेट्टीनाड | lahori लाहोरी | afghani अफगाणी | rara | kalimirch | kasturi | nawabi नवाबी`;

/** Words that say nothing about the recipe. */
export const FILLERS = `
    special spl स्पेशल fresh ताजे ताजी garam गरम गरमागरम live लाईव्ह counter stall unlimited homemade घरगुती pure tasty
    with and n n' अँड ॲण्ड आणि व ka ki ke chi cha che ची चा चे the of full half plate प्लेट pc pcs piece pieces नग dry ड्राय`;
