// English and other foreign words, as Marathi menu cards write them. The format is described in ../vocabulary.js.
export default `
veg व्हेज वेज | non-veg नॉन-व्हेज | non नॉन | vegetable व्हेजिटेबल वेजिटेबल | vegetables व्हेजिटेबल्स | veggie व्हेजी | vegan व्हीगन
special spl sp स्पेशल स्पे | plain प्लेन | mix mixed मिक्स मिक्स्ड | full फुल | half हाफ | quarter क्वार्टर | extra एक्स्ट्रा एक्स्ट्रॉ
regular रेग्युलर | small स्मॉल | medium मिडीयम | large लार्ज | big बिग | mini मिनी | jumbo जंबो | single सिंगल | double डबल
triple tripple ट्रिपल | combo कॉम्बो | combination कॉम्बिनेशन | deluxe delux डिलक्स | super सुपर | supreme सुप्रीम | royal रॉयल
classic क्लासिक | traditional ट्रॅडिशनल | real रिअल | thousand थाउजंड | premium प्रीमियम | standard स्टँडर्ड | basic बेसिक | economy इकॉनॉमी | budget बजेट | executive एक्झिक्युटिव्ह
gold गोल्ड | golden गोल्डन | silver सिल्व्हर सिल्वर | platinum प्लॅटिनम | diamond डायमंड | bronze ब्राँझ | pearl पर्ल | ruby रुबी
grand ग्रँड | luxury लक्झरी | elite एलिट | signature सिग्नेचर | chef शेफ | house हाऊस | home होम | homemade होममेड | family फॅमिली
unlimited अनलिमिटेड | limited लिमिटेड | fresh फ्रेश | pure प्युअर | live लाईव्ह | counter काउंटर | stall स्टॉल | station स्टेशन
package पॅकेज | pack पॅक | menu मेनू मेन्यू | buffet बुफे | party पार्टी | parcel पार्सल | box बॉक्स | tiffin टिफिन | meal मील | meals मील्स
plate प्लेट | platter प्लॅटर प्लेटर | bowl बाऊल | cup कप | glass ग्लास | bottle बॉटल बाटली | basket बास्केट | bucket बकेट | pot पॉट
piece pieces pcs pc पीस नग | slice स्लाईस | scoop स्कूप | cone कोन | stick स्टिक | sticks स्टिक्स | cube क्यूब | dish डिश | item आयटम
kg किलो | gm gram grams ग्रॅम | ml मिली | litre liter ltr लिटर | dozen डझन | style स्टाईल | choice चॉईस | flavour flavor फ्लेवर
with विथ | and अँड ॲण्ड | and आणि व | n एन | in इन | of ऑफ | on ऑन | or किंवा | the द | without विदाऊट | only ओन्ली | all ऑल | per प्रति
hot हॉट | cold कोल्ड | chilled चिल्ड | iced आईस्ड | sweet स्वीट | sour सोर सावर सॉर | spicy स्पायसी स्पाईसी | salted सॉल्टेड | salty सॉल्टी
tangy टँगी | crispy crispi क्रिस्पी | crunchy क्रंची | crunch क्रंच | creamy क्रीमी | cheesy चीजी | juicy ज्यूसी | soft सॉफ्ट | thick थिक
dry ड्राय | gravy ग्रेव्ही ग्रेवी | semi सेमी | curry kari करी | fry फ्राय फ्राई | fried फ्राईड फ्राइड फ्रायड | fries फ्राईज फ्राइज | deep डीप | stir स्टर
roast रोस्ट | roasted रोस्टेड | grill ग्रिल | grilled ग्रिल्ड | boiled बॉईल्ड बॉइल्ड | boil बॉईल | baked बेक्ड | bake बेक | toasted टोस्टेड
steam स्टीम | steamed स्टीम्ड | stuffed स्टफ्ड | stuff स्टफ | smoked स्मोक्ड | smoky स्मोकी | burnt बर्न्ट बर्न | mashed मॅश्ड | loaded लोडेड
barbecue bbq barbeque बार्बेक्यू | sizzler सिझलर | sizzling सिझलिंग | saute सॉते | tossed टॉस्ड | scrambled स्क्रॅम्बल्ड | chopped चॉप्ड
boneless बोनलेस | bone बोन | leg लेग | wings विंग्स विंग्ज | breast ब्रेस्ट | liver लिव्हर | chops chop चॉप्स चॉप | whole होल | mince मिन्स
green ग्रीन | red रेड | white व्हाईट | black ब्लॅक | yellow यलो येलो | blue ब्लू | pink पिंक | brown ब्राऊन | dark डार्क | rainbow रेनबो
chicken चिकन | mutton मटण मटन | fish फिश | eggs अंडी | prawns प्रॉन्स प्रॉन्झ | prawn प्रॉन | crab क्रॅब | crabs क्रॅब्स
lobster लॉबस्टर | squid स्क्विड | pomfret paplet पापलेट पॉम्फ्रेट | salmon सामन | tuna ट्यूना | basa बासा | seafood सीफूड | sea सी | meat मीट
lamb लँब | duck डक | pork पोर्क | beef बीफ | ham हॅम | sausage सॉसेज | salami सलामी | broiler ब्रॉयलर बॉयलर | tiger टायगर | king किंग
omelette omelet omlet omlette ऑम्लेट आम्लेट ऑमलेट आमलेट | lollipop lolypop lolipop lollypop लॉलीपॉप | drumstick ड्रमस्टिक | drums ड्रम्स
cheese चीज चीझ | butter बटर | cream क्रीम | milk मिल्क | yogurt yoghurt योगर्ट | buttermilk बटरमिल्क | mayonnaise मेयोनीज | mayo मेयो
mozzarella मोझरेला | cheddar चेडर | tofu टोफू | oil ऑईल | honey हनी | sugar शुगर | salt सॉल्ट | paper पेपर | pepper पेपर पेप्पर | black-pepper ब्लॅक-पेपर | vinegar व्हिनेगर
rice राईस राइस | noodles नूडल्स नुडल्स | noodle नूडल | pasta पास्ता | macaroni मॅकरोनी | spaghetti स्पॅगेटी | penne पेने | lasagna lasagne लझानिया
maggi maggie मॅगी | oats ओट्स | wheat व्हीट | flour फ्लोअर | multigrain मल्टीग्रेन | millet मिलेट | flakes फ्लेक्स | sprouts स्प्राउट्स | sprout स्प्राउट
bread ब्रेड | toast टोस्ट | bun बन | sandwich sandwitch सँडविच सॅण्डविच सैंडविच | club क्लब | burger बर्गर | pizza पिझ्झा पिझा पिज्जा | hotdog हॉटडॉग
roll रोल | rolls रोल्स | wrap रॅप | frankie franky फ्रँकी | shawarma शोरमा शवारमा | momos मोमोज | momo मोमो | dumpling डम्पलिंग | dimsum डिमसम
puff पफ | pattice patties patis pattis पॅटिस पेटीस | patty पॅटी | cutlet कटलेट | nuggets नगेट्स | finger फिंगर | fingers फिंगर्स | chips चिप्स
wedges वेजेस | wafers वेफर्स | wafer वेफर | nachos नाचोज | tacos taco टाकोज | popcorn पॉपकॉर्न | ball बॉल | balls बॉल्स | bites बाईट्स
shots शॉट्स | shot शॉट | rings रिंग्स | ring रिंग | coin कॉईन | cigar सिगार | bullet बुलेट | pops पॉप्स | twister ट्विस्टर | burst बर्स्ट | strips स्ट्रिप्स
soup सूप | clear क्लिअर क्लियर | stew स्ट्यू | salad सॅलड सलाड सलाद सॅलाड | sauce सॉस | dip डिप | ketchup केचप | jam जॅम | pickle लोणचे
onion ओनियन ऑनियन | potato पोटॅटो | tomato टोमॅटो टोमाटो टमाटो | garlic गार्लिक | ginger जिंजर | chilli chilly chili chily चिली चिल्ली
capsicum कॅप्सिकम | mushroom mashroom mashrum मशरूम मश्रूम | corn कॉर्न | baby बेबी | babycorn बेबीकॉर्न | sweetcorn स्वीट-कॉर्न
peas पीस | green-peas green-piece green-peace ग्रीन-पीस | beans बीन्स | bean बीन | carrot कॅरट | cabbage कॅबेज | cauliflower कॉलीफ्लॉवर
flower फ्लॉवर | broccoli ब्रोकोली | spinach पालक स्पिनॅच | cucumber काकडी कुकुंबर | beet beetroot बीट बीटरूट | pumpkin भोपळा | lettuce लेट्यूस
brinjal वांगी | okra भेंडी | olive ऑलिव्ह | jalapeno हॅलापिनो | paprika पॅप्रिका | basil बेसिल | oregano ओरेगॅनो | herb हर्ब | herbs हर्ब्स
coriander कोरिएंडर कोरिअँडर कोरियंडर | mint मिंट | lemon लेमन | lime लाईम | coconut कोकोनट | tender टेंडर | peanut पीनट | sesame सेसमी | mustard मस्टर्ड
soya soy सोया | soyabean soybean soyabin सोयाबीन | chunks चंक्स | spring स्प्रिंग | leaf लीफ | powder पावडर | paste पेस्ट | pulp पल्प | seeds सीड्स
fruit फ्रूट | fruits फ्रूट्स | dryfruit ड्रायफ्रूट | dryfruits ड्रायफ्रूट्स | nut नट | nuts नट्स | almond आल्मंड | cashew काजू | walnut वॉलनट
hazelnut हेझलनट | pistachio पिस्ता | fig अंजीर | dates खजूर | raisin रेझिन | saffron केशर | cardamom वेलची | cinnamon दालचिनी | jaggery गूळ
mango मँगो मॅन्गो मैंगो | apple ॲपल ॲप्पल | pineapple पायनॅपल पायनॅप्पल पाइनॅपल पायनापल | orange ऑरेंज | banana बनाना | grape ग्रेप | grapes ग्रेप्स | papaya पपई
watermelon कलिंगड वॉटरमेलन | melon मेलन | muskmelon खरबूज | guava पेरू | pomegranate डाळिंब | strawberry स्ट्रॉबेरी | raspberry रासबेरी
blueberry ब्लूबेरी | cranberry क्रॅनबेरी | mulberry मलबेरी | berry बेरी | cherry चेरी | currant current करंट | litchi lychee lichi लिची | kiwi किवी
peach पीच | plum प्लम | apricot ॲप्रिकॉट | avocado ॲव्होकाडो | dragon ड्रॅगन | passion पॅशन | alphonso हापूस | custard-apple सीताफळ | rose रोझ रोज
ice आईस आइस | ice-cream आईस्क्रीम आइस्क्रीम आईसक्रीम आइसक्रीम | vanilla vanila व्हॅनिला वॅनिला | chocolate choclate चॉकलेट | choco चोको
butterscotch बटरस्कॉच | scotch स्कॉच | caramel कॅरॅमल | cassata कसाटा | sundae संडे | softy सॉफ्टी | candy कँडी | chocobar चोकोबार | bar बार
tutti-frutti टुटी-फ्रुटी | oreo ओरिओ | kitkat किटकॅट | cadbury कॅडबरी | nutella न्यूटेला | chip चिप | fudge फज | truffle ट्रफल | lava लाव्हा
cake केक | pastry पेस्ट्री | brownie ब्राऊनी | cookie कुकी | cookies कुकीज | biscuit बिस्किट | biscuits बिस्किटे | muffin मफिन | donut doughnut डोनट
waffle वॉफल | pancake पॅनकेक | pie पाय | tart टार्ट | pudding पुडिंग | custard कस्टर्ड | jelly जेली | mousse मूस | forest फॉरेस्ट | velvet व्हेल्व्हेट
delight डिलाईट | fantasy फँटसी | magic मॅजिक | surprise सरप्राईज | paradise पॅराडाईज | fusion फ्युजन | exotic एक्झॉटिक | assorted असॉर्टेड
tea टी | coffee कॉफी | nescafe नेसकॅफे | filter फिल्टर | espresso एस्प्रेसो | cappuccino कॅपुचिनो | latte लाते | mocha मोका | cocoa कोको
bournvita बोर्नव्हिटा | boost बूस्ट | horlicks हॉर्लिक्स | cutting कटिंग | juice ज्यूस जूस | shake शेक | milkshake मिल्कशेक | smoothie स्मूदी
soda सोडा | water वॉटर | mineral मिनरल | water-bottle पाणी-बॉटल पाण्याची-बाटली | bisleri बिसलेरी | drink ड्रिंक | drinks ड्रिंक्स | cola कोला | coke कोक
pepsi पेप्सी | sprite स्प्राईट | thums-up thumbs-up थम्स-अप | maaza माझा | fanta फँटा | limca लिम्का | amul अमूल | syrup सिरप | squash स्क्वॅश | crush क्रश
mocktail मॉकटेल | cocktail कॉकटेल | mojito मोजितो मोहितो | virgin व्हर्जिन वर्जिन | lagoon लगून | punch पंच | lemonade लेमोनेड | cooler कूलर | float फ्लोट
pina-colada पिना-कोलाडा | welcome वेलकम | starter स्टार्टर | starters स्टार्टर्स | snacks स्नॅक्स | snack स्नॅक | dessert डेझर्ट | desserts डेझर्ट्स
main मेन | course कोर्स | side साईड | soups सूप्स | salads सॅलड्स | breads ब्रेड्स | sweets स्वीट्स | food फूड | fast फास्ट | street स्ट्रीट
breakfast नाश्ता ब्रेकफास्ट नाष्टा | lunch लंच | dinner डिनर | brunch ब्रंच | high हाय | kids किड्स | diet डाएट | healthy हेल्दी | protein प्रोटीन
chinese चायनीज चाइनीज | china चायना | indian इंडियन | south साऊथ | north नॉर्थ | continental कॉन्टिनेंटल | italian इटालियन | mexican मेक्सिकन
american अमेरिकन | russian रशियन | french फ्रेंच | thai थाई | korean कोरियन | spanish स्पॅनिश | greek ग्रीक | belgian बेल्जियन | swiss स्विस
hawaiian हवाईयन | arabian अरेबियन | afghan अफगाण | english इंग्लिश | western वेस्टर्न | oriental ओरिएंटल | bombay बॉम्बे | goan गोवन | goa गोवा
manchurian manchuriyan manchurain मंचुरियन मंच्युरियन | manchow manchaw मंचाव मनचाव मंचाऊ मांचाव मांचो मनचाऊ | hakka हक्का हाक्का
schezwan shezwan szechuan sezwan schezuan sichuan shejwan शेजवान शेझवान सेजवान सेझवान | singapore सिंगापूर | singapuri singapori सिंगापुरी
hongkong हाँगकाँग | shanghai शांघाय | hunan हुनान | peking पेकिंग | canton कँटन | malaysian मलेशियन | mongolian मंगोलियन | kung-pao कुंग-पाओ
chopsuey chopsy chopsui चॉप्सी चॉपसुई | chowmein chow-mein चाऊमीन | wonton वाँटन | chopper चॉपर | lung-fung लंग-फंग | talumein तालुमीन | tom-yum टॉम-यम
peri-peri पेरी-पेरी | satay साते | teriyaki तेरियाकी | alfredo अल्फ्रेडो | arrabbiata arrabiata अराबियाटा | pesto पेस्टो | risotto रिसोटो
margherita margarita मार्गरिटा | farmhouse फार्महाऊस | bruschetta ब्रुशेटा | minestrone मिनेस्ट्रोन | caesar सीझर | coleslaw कोलस्लॉ
tamarind चिंच | vermicelli शेवया | blossom ब्लॉसम | shashlik शाश्लिक | artichoke आर्टिचोक | mediterranean मेडिटेरेनियन | sunrise सनराईज | sunset सनसेट
hummus हमस | falafel फलाफल | salsa साल्सा | gratin ग्रॅटिन | steak स्टेक | cafreal कॅफ्रियल | xacuti शाकुती | vindaloo विंदालू | balchao बालचाव
green-tea ग्रीन-टी | black-tea ब्लॅक-टी | lemon-tea लेमन-टी | ice-tea iced-tea आईस-टी | set सेट | sponge spunj स्पंज | cut कट | open ओपन | button बटन | nest नेस्ट | tower टॉवर | boat बोट | volcano व्होल्कॅनो | fire फायर
star स्टार | queen क्वीन | prince प्रिन्स | nylon नायलॉन | table टेबल | chair खुर्ची | service सर्व्हिस | charges चार्जेस | charge चार्ज | waiter वेटर
decoration डेकोरेशन | crockery क्रॉकरी | disposable डिस्पोजेबल | tissue टिश्यू | delivery डिलिव्हरी | packing पॅकिंग | cylinder सिलिंडर | gas गॅस
hotel हॉटेल | restaurant रेस्टॉरंट | cafe कॅफे | kitchen किचन | caterers केटरर्स | catering केटरिंग | bakery बेकरी | dairy डेअरी | traders ट्रेडर्स
lake लेक | view व्ह्यू | terrace टेरेस | ground ग्राउंड | factory फॅक्टरी | shop शॉप | phase फेज | lane लेन | floor फ्लोअर | near निअर
colony कॉलनी | apartment अपार्टमेंट | decorators डेकोरेटर्स | events इव्हेंट्स | karyalay karyalaya कार्यालय
hall हॉल | lawns लॉन्स | lawn लॉन | garden गार्डन | gardens गार्डन्स | palace पॅलेस | banquet बँक्वेट | resort रिसॉर्ट | farm फार्म | park पार्क
society सोसायटी | centre center सेंटर | road रोड | office ऑफिस | school स्कूल | college कॉलेज | company कंपनी | stores स्टोअर्स | market मार्केट
wedding लग्न वेडिंग | birthday वाढदिवस बर्थडे | reception रिसेप्शन | engagement साखरपुडा | corporate कॉर्पोरेट | festival फेस्टिव्हल | new न्यू
`;
