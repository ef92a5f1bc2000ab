// The words of Maharashtra's own kitchen. The format is described in ../vocabulary.js.
export default `
bhaji bhaaji भाजी | bhajji bhaji bhajiya bhajia bhaje भजी भजे भजिया | bhajya भाज्या | bhat bhaat भात | varan waran वरण | amti aamti आमटी
kanda-bhaji kanda-bhajji onion-bhaji कांदा-भजी | khekda-bhaji खेकडा-भजी | mirchi-bhaji मिरची-भजी | mix-bhajji मिक्स-भजी | gol-bhaji गोल-भजी
moong-bhaji mug-bhaji मूग-भजी  | kandyachi-bhaji कांद्याची-भजी | bhaji-plate भजी-प्लेट | bhajani भाजणी | bhajnichi भाजणीची | bhajaniche भाजणीचे
poli पोळी | polya पोळ्या | puran पुरण | puran-poli पुरणपोळी | chapati chapathi चपाती | bhakri bhakari भाकरी | bhakar भाकर | dashmi दशमी
puri poori पुरी | ghavan ghavne घावन घावणे | amboli आंबोळी | dhirde dhirda धिरडे धिरडं | thalipeeth thalipith थालीपीठ | dhapate धपाटे | mande मांडे
vada wada वडा | vade wade वडे | vadi wadi वडी | vadya wadya वड्या | pav paav pao पाव | vada-pav wada-pav वडापाव | pav-bhaji पावभाजी | ladi लादी
misal missal मिसळ | usal उसळ | tarri tari तर्री | kat कट | katachi कटाची | rassa रस्सा | saar sar सार | kalvan kalwan कालवण | sambare सांबारे
pithla pithale pithle pitla पिठलं पिठले पिठल | zunka jhunka झुणका | thecha ठेचा | kharda खर्डा | bharit भरीत | birde birda बिरडे | khatkhate खतखते
koshimbir kosimbir कोशिंबीर | chutney chatni chutny chatani चटणी चटनी | lonche loncha लोणचे लोणचं | panchamrut पंचामृत | metkut मेतकूट
papad पापड | kurdai कुरडई | kurdaya कुरडया | sandge सांडगे | papdi पापडी | kadhi kadi कढी | solkadhi solkadi सोलकढी सोलकडी | sol सोल | gole गोळे
taak tak buttermilk ताक | mattha matha मठ्ठा मट्ठा | panhe panha पन्हे पन्हं | piyush पियूष | sarbat sharbat sherbet सरबत शरबत | tea chaha चहा | ukad उकड
poha pohe पोहे पोहा | kanda-poha kanda-pohe kande-pohe कांदा-पोहे कांदेपोहे | dadpe दडपे | upma उपमा | upit uppit उप्पीट | sanja सांजा | sushila सुशीला
sheera shira शिरा | lapshi lapsi लापशी | kheer khir खीर | shrikhand shreekhand srikhand श्रीखंड | amrakhand aamrakhand आम्रखंड | fruitkhand फ्रूटखंड
basundi बासुंदी | aamras amras आमरस | ras रस | shikran शिकरण | sudharas सुधारस | kharvas kharwas खरवस | modak मोदक | ukadiche ukdiche उकडीचे
ladoo laddu ladu laddoo लाडू लड्डू | karanji करंजी | anarsa anarse अनारसे अनारसा | chirote चिरोटे | shankarpali shankarpale शंकरपाळी शंकरपाळे
chakli chakali चकली | chivda chiwda चिवडा | kadboli कडबोळी | bakarwadi bhakarwadi बाकरवडी भाकरवडी | bhadang भडंग | farsan फरसाण | faral फराळ
shev sev शेव | shevaya shevai sevai शेवया शेवई | shevayachi शेवयाची | gavhale गव्हले | satori साटोरी | sanjori सांजोरी | gharge घारगे | patolya पातोळ्या
pedha peda पेढा | pedhe पेढे | kandi कंदी | chikki चिक्की | tilgul तिळगूळ | dink डिंक | dinkache डिंकाचे | aliv अळीव | rajgira राजगिरा | lahya लाह्या
alu-vadi alu-wadi aloo-wadi aloo-vadi अळूवडी आळूवडी | aluchi अळूची आळूची | aluche अळूचे | fadfade फदफदे फदफदं | surali सुरळी | suralichi सुरळीची
suralichya सुरळीच्या | patodi पातोडी | patvadi patwadi पाटवडी | masvadi maswadi मासवडी | shengole शेंगोळे | chakolya चकोल्या | varanphal वरणफळ
batti बट्टी | rodge रोडगे | mutke मुटके | appe आप्पे अप्पे | gavran gavraan gavaran gawran गावरान गावरण | gavthi gavti गावठी | gharguti घरगुती
zanzanit jhanjhanit झणझणीत | chamchamit चमचमीत | kurkurit कुरकुरीत | khamang खमंग | tikhat तिखट | god गोड | goda गोडा | gode गोडे | godache गोडाचे
ambat आंबट | khara खारा | khari खारी | khare खारे | alani alni अळणी आळणी | fodni phodni फोडणी | fodnicha phodnicha फोडणीचा | fodniche phodniche फोडणीचे
sukka suka sukha सुक्का सुका सुखा | sukke suke सुक्के सुके सुक्कं सुकं | suki sukhi sukki सुकी सुक्की | ola ओला | oli ओली | ole ओले | patal पातळ
bharli bharali भरली | bharleli भरलेली | bharle भरले भरलं | bharla भरला | bharlele भरलेले | bharlela भरलेला | talleli तळलेली | tallele तळलेले | tallela तळलेला
bhajleli भाजलेली | bhajlela भाजलेला | ukadlele उकडलेले | ukadleli उकडलेली | ukkad उक्कड | sadha sada साधा सादा | sadhi sadi साधी | sadhe साधे साधं
garam गरम | thand थंड | taji ताजी | taje ताजे | kachha kacha kaccha कच्चा | kachi kacchi कच्ची | akkha akha अख्खा आख्खा अक्खा | mod मोड
tambda tambada तांबडा | pandhra pandhara पांढरा | pandhre पांढरे | kala काळा काला काळं | kali काळी काली | kale काळे | hirva hirwa हिरवा | hirvi हिरवी
hirve हिरवे | lal laal लाल | pivli पिवळी | pivla पिवळा | masale मसाले | masale-bhat मसाले-भात | narali नारळी | sakhar साखर
thali थाळी थाली | tat taat ताट | jevan जेवण | padarth पदार्थ | nashta नाश्ता | pangat पंगत | vati wati वाटी | chul चूल | chulivarche चुलीवरचे
upvas upwas upavas उपवास | upvasachi upwasachi उपवासाची | upvasache upwasache उपवासाचे | farali फराळी | naivedya नैवेद्य | prasad प्रसाद
shakahari शाकाहारी | mansahari मांसाहारी | paramparik पारंपरिक | khas खास | assal अस्सल | mejwani मेजवानी | bhojan भोजन | lagna लग्न
maharashtrian महाराष्ट्रीयन महाराष्ट्रियन | marathi मराठी | maratha मराठा | marathmoli मराठमोळी | kolhapuri kolapuri कोल्हापुरी | puneri पुणेरी
malvani malwani मालवणी | konkani kokani कोकणी | khandeshi खानदेशी खान्देशी | varhadi वऱ्हाडी | saoji savji सावजी | nagpuri नागपुरी | agri aagri आगरी
koli कोळी | koliwada कोळीवाडा | solapuri सोलापुरी | satari सातारी | nashik नाशिक | nagari नगरी | mumbai मुंबई | pune पुणे | peshwai पेशवाई
dhangari धनगरी | ghati घाटी | patil पाटील | patilki पाटीलकी | sarpanch सरपंच | mavla मावळा | rawan ravan रावण | gomantak गोमंतक | karwari कारवारी
batata बटाटा | batate बटाटे | batatyachi बटाट्याची | batatyache बटाट्याचे | kanda कांदा | kande कांदे | kandyachi कांद्याची | paat pat पात
vangi wangi वांगी | vanga wanga वांगं वांगा | vange wange वांगे | vangyache wangyache वांग्याचे वांग्याचं | vangyachi wangyachi वांग्याची
bhendi भेंडी | kobi कोबी | gavar gawar गवार | gavarichi गवारीची | tondli tendli तोंडली | dodka दोडका | karle karla कारले कारलं | karli कारली
karlyachi कारल्याची | padwal padval पडवळ | ghosale gilke घोसाळे गिलके | dudhi दुधी | bhopla भोपळा | bhoplyachi भोपळ्याची | suran सुरण | ratale रताळे
ratalyacha रताळ्याचा | shevga shewga शेवगा | shevgyachya शेवग्याच्या | shenga शेंगा | sheng शेंग | ghevda घेवडा | farasbi फरसबी | pavta पावटा
dhobli ढोबळी | mirchi मिरची मिर्ची | mirchicha मिरचीचा | kakdi kakadi काकडी | mula मुळा | shepu शेपू | chuka चुका | chakvat चाकवत | ambadi अंबाडी
math माठ | palebhaji पालेभाजी | palakachi पालकाची | kothimbir kothambir कोथिंबीर कोथंबीर | kadipatta कढीपत्ता | lasun lasoon लसूण लसून | lasnachi लसणाची
ale आले आलं | limbu लिंबू | limbache लिंबाचे | kairi कैरी | chinch चिंच | kokum kokam कोकम | amsul आमसूल | awla avla amla आवळा | fanas phanas फणस
fanasachi फणसाची | kelphul केळफूल | keli केळी | kela केळा | amba आंबा | ambyache आंब्याचे | hapus हापूस | ananas अननस | kalingad कलिंगड | peru पेरू
dalimb डाळिंब | dalimbi डाळिंबी | mosambi मोसंबी | santra संत्रा | santri संत्री | sitaphal sitafal सीताफळ | chikoo chiku chickoo चिकू | papai papaya पपई
draksh द्राक्ष | safarchand सफरचंद | jambhul जांभूळ | karvand करवंद | shahale शहाळे | naral नारळ | naralachi नारळाची | khobre khobra खोबरे खोबरं
khobryachi खोबऱ्याची | shengdana शेंगदाणा | shengdane शेंगदाणे | shengdanyachi शेंगदाण्याची | danyachi दाण्याची | kut कूट | til तीळ | tilachi तिळाची
javas jawas जवस | karale कारळे | khaskhas खसखस | charoli चारोळी | bedane बेदाणे | manuka मनुका | akrod अक्रोड | velchi वेलची | jayphal जायफळ
matki मटकी | moong mug mung मूग | mugachi मुगाची | chavli chawli चवळी | vatana watana वाटाणा | vatanyachi वाटाण्याची | harbhara हरभरा | val waal वाल
valache वालाचे | harbharyachi हरभऱ्याची | masoor masur मसूर | toor tur तूर | turichi तुरीची | udid उडीद | udad urad उडद | kulith कुळीथ | hulga हुलगा
moong-dal mug-dal मूग-डाळ मूंग-दाल | toor-dal tur-dal तूर-डाळ | chana-dal चणा-डाळ | urad-dal udid-dal उडीद-डाळ | masoor-dal मसूर-डाळ | dal-bhat डाळ-भात
tandul तांदूळ | tandlachi tandalachi तांदळाची | tandlache तांदळाचे | indrayani इंद्रायणी | ambemohar आंबेमोहोर | kolam कोलम | gahu गहू | gavhachi गव्हाची
jowar jwari jawari jowari ज्वारी | jwarichi ज्वारीची | bajra bajri bajari बाजरी बाजरा | bajrichi बाजरीची | nachni nachani नाचणी | nagli nagali नागली | maka makka मका मक्का
makyacha मक्याचा | kanis कणीस | hurda हुरडा | sabudana साबुदाणा शाबूदाणा | shabu शाबू | sabudanyachi साबुदाण्याची | bhagar भगर | varai वरई
varicha वरीचा | rava rawa रवा | ravyache रव्याचे | besan बेसन | maida मैदा | pith peeth पीठ | kanik कणीक | murmure मुरमुरे | churmure चुरमुरे | kees kis कीस
tup toop तूप | sajuk साजूक | loni लोणी | doodh dudh दूध | khava khawa खवा | khavyachi खव्याची | chakka चक्का | gul गूळ | gulachi गुळाची | gulacha गुळाचा
tel तेल | mith meeth मीठ | halad हळद | mohari मोहरी | jire जिरे | dhane धणे | hing हिंग | ova ओवा | miri मिरी | lavang लवंग | dalchini दालचिनी
tamalpatra तमालपत्र | badishep बडीशेप | supari सुपारी | vida विडा | pud पूड | vatan वाटण | tuljai तुळजाई | tulas तुळस | gavati गवती
kombdi kombadi कोंबडी | kombda कोंबडा | bokad बोकड | bolai बोलाई | matnacha मटणाचा | matnache मटणाचे | sagoti सागोती | vajri vajadi wajri वजडी वजरी
mundi मुंडी | rakti रक्ती | kaleji कलेजी | petha पेठा | pota पोटा | nalli nali नळी नल्ली | egg anda अंडा एग | andi अंडी | ande अंडे | andyachi अंड्याची | baida बैदा
dahi-bhat curd-rice दही-भात | hirvi-chutney green-chutney हिरवी-चटणी | ghadichi घडीची | butti बुत्ती | takatli ताकातली | paradi परडी
masa मासा | mase मासे | masali मासळी | macchi machhi machi मच्छी | mashache माशाचे | surmai सुरमई | bangda bangada बांगडा | bombil बोंबील | rawas ravas रावस
kolambi kolmbi कोळंबी कोलंबी | jhinga zinga झिंगा | khekda khekada खेकडा | chimbori चिंबोरी | tisrya तिसऱ्या | shimple शिंपले | mandeli मांदेली
jawla javla जवळा | sukat सुकट | sode सोडे | makul माकुळ | mori मोरी | tarli तारली | vam waam वाम | chilapi चिलापी | rohu रोहू | katla कटला | maral मरळ
jitada जिताडा | ghol घोळ | modka मोदका | pedve पेडवे | tikhle तिखले | bhujing भुजिंग | popti पोपटी | tukda तुकडा | tukdi तुकडी | tope टोप | dhavara ढवारा
`;
