// Words from the rest of India's kitchens. The format is described in ../vocabulary.js.
export default `
paneer panir पनीर | masala masla मसाला | tikka टिक्का | tikki टिक्की | tandoori tanduri तंदुरी | tandoor tandur तंदूर | tawa tava तवा | handi हंडी हांडी
kadai kadhai karahi kadhayi कढई कढाई कडाई | matka मटका | dum दम | tadka tadaka तडका | bhuna भुना | bhurji burji भुर्जी बुर्जी भुरजी | bharta भरता भर्ता
dal daal दाल डाळ डाल | makhani makhni मखनी माखनी | makhanwala makkhanwala माखनवाला मखनवाला मख्खनवाला | makhan makkhan मक्खन माखन | maska मस्का
malai मलाई मलई | kofta कोफ्ता | korma कोरमा | kurma कुर्मा | navratan navratna navrattan नवरत्न नवरतन | shahi शाही | pasanda पसंदा | lababdar लबाबदार
angara अंगारा | angari angaar अंगारी अंगार | toofani tufani तुफानी | lajawab lajavab लाजवाब | lazeez laziz lajij लजीज लझीज | jalfrezi jalfrezy jalfrazi जालफ्रेझी जालफ्रेजी
do-pyaza do-pyaja do-piyaza दो-प्याजा दो-प्याझा | pyaza प्याजा | pyaz pyaaz प्याज | achari अचारी आचारी | achar अचार | lasooni lasuni lehsuni लसूणी लसुनी
adraki अद्रकी | adrak अद्रक | hariyali haryali हरियाली | hara हरा | hari हरी | bhara भरा | hara-bhara harabhara हराभरा | pahadi पहाडी | banjara बंजारा
reshmi reshami रेशमी | makhmali मखमली | mughlai moghlai mughalai मुघलाई मोगलाई मुगलाई | nawabi नवाबी | nizami निजामी | sultani सुलतानी | badshahi बादशाही
maharaja महाराजा | maharani महाराणी महारानी | raja राजा | rani राणी | rajwadi राजवाडी | darbari दरबारी | diwani deewani दिवाणी दिवानी | bahar बहार
chatpata चटपटा | chatpati चटपटी | khazana khajana खजाना | dilbahar दिलबहार | dilkhush दिलखुश | dilruba दिलरुबा | mastani मस्तानी | sham-savera शाम-सवेरा
tiranga तिरंगा | rangila रंगीला | jugalbandi जुगलबंदी | sabnam shabnam शबनम | nargisi नर्गिसी | noorjahani नूरजहानी | mumtaz मुमताज | anarkali अनारकली
chingari चिंगारी | dhamaka धमाका | bahubali बाहुबली | jwala ज्वाला | lapeta लपेटा | takatak टकाटक | chilli-milli chilly-milly चिली-मिली | milijuli मिलीजुली
musallam masallam मुसल्लम | rara रारा | rogan-josh रोगन-जोश | rogan रोगन | nihari निहारी | haleem हलीम | salan सालन | shorba शोरबा | yakhni यखनी
changezi चंगेजी | patiala patiyala पटियाला पतियाळा | peshawari पेशावरी | lahori लाहोरी | afghani अफगाणी अफगानी | amritsari amrutsari अमृतसरी
punjabi panjabi पंजाबी | hyderabadi haidrabadi hydrabadi हैदराबादी हैद्राबादी | jaipuri जयपुरी | kashmiri काश्मिरी कश्मिरी | lucknowi lakhnavi लखनवी
awadhi अवधी | banarasi बनारसी | multani मुलतानी | sindhi सिंधी | gujarati gujrati गुजराती | rajasthani राजस्थानी | marwari marwadi मारवाडी
kathiyawadi काठियावाडी | jodhpuri जोधपुरी | bikaneri बिकानेरी | indori इंदोरी इंदौरी | surti सुरती | bengali बंगाली | kolkata calcutta कोलकाता कलकत्ता
delhi dilli दिल्ली | agra आग्रा | madras मद्रास | madrasi मद्रासी | mysore maisur म्हैसूर मैसूर | chettinad चेट्टीनाड | andhra आंध्र | kerala केरळ केरला
malabar मलबार | mangalorean mangalori मंगलोरी | udupi उडुपी | davangere dawangiri दावणगिरी | irani इराणी | parsi पारसी | nepali नेपाळी | desi देसी देशी
dhaba ढाबा | jain जैन | swaminarayan स्वामीनारायण | satvik सात्विक | balti बाल्टी | patra पात्रा | pindi पिंडी | kasturi कस्तुरी | kasuri kasoori कसुरी
kalimirch kali-mirch काली-मिर्च | kali-miri काळी-मिरी | mirch मिर्च | zafrani जाफरानी | sunheri सुनहरी | gulabi गुलाबी | safed सफेद | khada खडा | khatta खट्टा
meetha mitha मीठा | meethi मीठी | teekha tikha तिखा | thanda थंडा | kurkuri कुरकुरी | kurkure कुरकुरे | karari करारी | khasta खस्ता | bharwa bharwan भरवा
aloo alu आलू | gobi gobhi गोबी गोभी | matar mutter mattar muttar मटर मटार | palak पालक | methi मेथी | bhindi भेंडी भिंडी | baingan baigan bengan बैंगन बैगन
shimla simla शिमला सिमला | tamatar टमाटर | gajar गाजर | mooli muli मुळी मूली | lauki लौकी | karela करेला कारले | tinda टिंडा | arbi अरबी | kathal कटहल
saag sag साग | sarson सरसों सरसो | saagwala सागवाला | sabzi sabji subji subzi सब्जी | subz sabz सब्ज | makai मकई मकाई | makki मक्की | bhutta भुट्टा
chole chhole छोले | chana channa चना चणा | chane चणे | kabuli काबुली | rajma राजमा | lobia लोबिया | gatta गट्टा | gatte गट्टे | ker-sangri केर-सांगरी
kaju काजू | badam बदाम | badami बदामी | pista पिस्ता | anjeer anjir अंजीर | khajur khajoor खजूर | kishmish किशमिश | makhana मखाना | magaz मगज
kesar keshar केशर केसर | kesari kesariya केशरी केसरिया | elaichi ilaichi इलायची | gulkand गुलकंद | gulab गुलाब | khus खस | kewda केवडा | tulsi तुळशी
jeera jira zeera जिरा | dhaniya dhania धनिया | pudina पुदिना | ajwain अजवाइन | ajwaini अजवाइनी | haldi हळदी | imli इमली | saunf सौंफ | nimbu निंबू
dahi दही | curd दही कर्ड | ghee घी | khoya khoa खोया | mawa mava मावा | chaas chas chhaas छास चास | lassi लस्सी | raita rayta रायता रायते | kachumber कचुंबर
boondi bundi बुंदी | roti रोटी | naan nan नान | kulcha कुलचा कुल्चा | paratha parantha पराठा | parotta parota परोटा | phulka fulka फुलका
bhatura भटुरा | bhature भटुरे | missi मिस्सी | rumali roomali रुमाली | lachha laccha lacha lachcha लच्छा | khamiri खमिरी | thepla थेपला ठेपला | rotla रोटला
chur-chur चुर-चुर | baati bati बाटी | bafla बाफला | churma चुरमा | litti लिट्टी | chokha चोखा | khakhra खाकरा | atta आटा | suji sooji सुजी | sattu सत्तू
biryani biriyani briyani बिर्याणी बिरयानी बिर्यानी बिरयाणी | pulao pulav pulaw पुलाव | khichdi khichadi khichri खिचडी | khichda खिचडा | chawal चावल
basmati बासमती | tahri तहरी | mandi मंदी | zarda जर्दा | dalcha दालचा | khuska खुस्का | bagara बगारा | dalia daliya दलिया | panchmel पंचमेल | bukhara बुखारा
kabab kebab कबाब | seekh sheekh sikh सीख शीग | shami शामी | galouti गलौटी | boti बोटी | kalmi कलमी | tangdi tangadi tangri तंगडी टंगडी | chaap chap चाप
kheema keema khima खिमा कीमा | murgh murg मुर्ग | murgi मुर्गी | gosht गोश्त | paya पाया | bheja भेजा | raan रान | machli मछली | ghotala घोटाळा | kathi काठी
idli idly इडली | dosa dosai dhosa डोसा दोसा | uttappa uttapa utappa उत्तप्पा उत्तपा उतप्पा | uttapam uthappam uttappam उत्तपम उत्तप्पम | medu मेदू मेंदू
sambar sambhar सांबार सांबर | rasam रसम रस्सम | appam अप्पम | idiyappam इडियप्पम | pongal पोंगल | payasam पायसम | avial अवियल | poriyal पोरियल
bisi-bele बिसी-बेळे | puliyogare पुलियोगरे | podi पोडी | thatte थट्टे | neer नीर | benne बेन्ने | pesarattu पेसरट्टू | bonda बोंडा | ragi रागी | gassi गस्सी
chaat chat चाट | bhel भेळ भेल | pani पाणी पानी | pani-puri पाणीपुरी पानीपुरी | sev-puri shev-puri शेवपुरी | ragda ragada रगडा | golgappa गोलगप्पा
samosa समोसा सामोसा | samose समोसे | kachori कचोरी | pakoda pakora पकोडा | pakode पकोडे | dabeli दाबेली | kutchi कच्छी | bhalla भल्ला | bhalle भल्ले
dhokla ढोकळा ढोकला | khaman खमण | khandvi खांडवी | fafda फाफडा | gathiya gathi गाठिया गाठी | handvo हांडवो | undhiyu undhiyo उंधियो उंधियू | muthiya मुठिया
chilla chila cheela चिल्ला | katori कटोरी | tokri टोकरी | raj राज | bhujia भुजिया | namkeen नमकीन | mathri मठरी | chura चुरा | khichiya खिचिया | jini जिनी
gulab-jamun gulab-jam gulab-jamoon गुलाबजाम गुलाबजामुन | jamun जामुन | kala-jamun kala-jam काला-जामुन कालाजाम | jalebi jilebi jilbi जिलेबी जलेबी जिलबी
rabdi rabri rabadi रबडी | rasmalai रसमलाई रसमलई | rasgulla rosogolla रसगुल्ला | rajbhog राजभोग | cham-cham चमचम | sandesh संदेश | angoori anguri अंगुरी
angoor angur अंगूर | halwa halva हलवा | barfi burfi बर्फी | katli katri कतली कतरी | kalakand कलाकंद | motichoor motichur मोतीचूर | balushahi बालुशाही
imarti इमरती | malpua malpuva मालपुवा मालपुआ | ghevar घेवर | mohanthal मोहनथाळ | soan-papdi son-papdi सोनपापडी | pak पाक | sutarfeni सुतरफेणी
gujiya गुजिया | phirni firni फिरनी | sheer-khurma शीरखुर्मा | seviyan सेवइयां | mithai मिठाई | bhog भोग | chandrakala चंद्रकला | madhur मधुर | mohan मोहन
kulfi कुल्फी | falooda faluda फालुदा | gola गोळा | gadbad गडबड | thandai थंडाई ठंडाई | jaljeera jaljira जलजीरा | shikanji शिकंजी | aam आम | panna पन्ना
chai चाय | kadak कडक | kulhad kullad कुल्हड | ukala उकाळा | kadha काढा | paan pan पान | mukhwas मुखवास | maghai मघई | nankhatai नानखटाई | khurchan खुरचन
sadabahar सदाबहार | albela अलबेला | kohinoor कोहिनूर | ganga गंगा | jamuna जमुना | anar अनार | angare अंगारे | chatpat चटपट | batasha बताशा
paniyaram पनियारम | chitranna चित्रान्न | kanchipuram कांचीपुरम | bath भात | rajdhani राजधानी | sangam संगम | milan मिलन | mela मेला | jungli जंगली
sarkar सरकार | sardar सरदार | pathani पठाणी | sikandari सिकंदरी | akbari अकबरी | jahangiri जहांगिरी | begum बेगम | rajputana राजपुताना | khandani खानदानी
sholay shole शोले | aatishi आतिशी | bemisal बेमिसाल | manpasand मनपसंद | nazakat नजाकत | sabja सब्जा | mewa meva मेवा | moti मोती | chandni चांदणी
patti पट्टी | badshah बादशाह | zaika jaika झायका जायका | dehati देहाती | khapsa kabsa खपसा खबसा | sherpa शेरपा | shalimar शालिमार | churi चुरी | maramari मारामारी
ka का | ki की | ke के | da दा | di दी | do दो | e ए | aur और | wala वाला | wali वाली | wale वाले | chota छोटा | bada बडा | ghar घर | amrit amrut अमृत
annapurna अन्नपूर्णा | shree shri sri श्री | sai साई | swad स्वाद | ruchira रुचिरा | utsav उत्सव | vivah विवाह | shubh शुभ | mangal मंगल | sangeet संगीत
`;
