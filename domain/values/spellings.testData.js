// Model-written pairs of a Marathi spelling and its common Latin ones.
const pairs = (text) =>
    text
        .trim()
        .split(/\s*[;\n]\s*/)
        .map((entry) => entry.split('='))
        .flatMap(([marathi, latin]) => latin.split(',').map((spelling) => [marathi, spelling]));

export const SPELLINGS = pairs(`
पाटील=patil,paatil;देशपांडे=deshpande;कुलकर्णी=kulkarni,kulkarnee;चव्हाण=chavan,chavhan;जाधव=jadhav,jadhao
गायकवाड=gaikwad,gayakwad,gaikawad;ज्ञानेश्वर=dnyaneshwar,gyaneshwar,dyaneshwar;लक्ष्मी=laxmi,lakshmi;शिंदे=shinde
पवार=pawar,pavar;जोशी=joshi;भोसले=bhosale,bhosle;कांबळे=kamble,kambale;सावंत=sawant;चौधरी=chaudhari,choudhary
देशमुख=deshmukh;नाईक=naik;म्हात्रे=mhatre;वाघमारे=waghmare;सूर्यवंशी=suryawanshi;क्षीरसागर=kshirsagar;फडके=phadke,fadke
झेंडे=zende,jhende;गावकर=gaonkar;कृष्णा=krishna,krushna;ऋतुजा=rutuja;संभाजी=sambhaji;प्रज्ञा=pradnya;मोरे=more;काळे=kale
श्रीखंड=shrikhand,srikhand,shreekhand;भाजी=bhaji;पनीर=paneer,panir;पुरणपोळी=puran poli,puranpoli;बासुंदी=basundi
गुलाब जामुन=gulab jamun,gulabjamun;जिलेबी=jalebi,jilebi;मसालेभात=masale bhat;कोशिंबीर=koshimbir;बिर्याणी=biryani,biriyani
पुलाव=pulao,pulav;रायता=raita;लाडू=ladoo,laddu;चटणी=chutney,chatni;वडा=vada,wada;मठ्ठा=mattha;आम्रखंड=amrakhand
आईस्क्रीम=ice cream;राईस=rice;सूप=soup;बटर=butter;चिकन=chicken;सॅलड=salad;मंचुरियन=manchurian;व्हेज=veg
तांदूळ=tandul;साखर=sakhar;हळद=halad;कांदा=kanda;बटाटा=batata;टोमॅटो=tomato;तूप=toop,tup;शेंगदाणे=shengdane;मैदा=maida
हॉल=hall;लॉन्स=lawns;गार्डन=garden;पॅलेस=palace;हॉटेल=hotel;मंगल कार्यालय=mangal karyalay,mangal karyalaya
बँक्वेट=banquet;रिसॉर्ट=resort;सभागृह=sabhagruha,sabhagriha;कोथरूड=kothrud;चिंचवड=chinchwad;हडपसर=hadapsar
साळुंखे=salunkhe;इंगळे=ingle;ठाकरे=thakre,thackeray;गोखले=gokhale;आपटे=apte;बापट=bapat;लोखंडे=lokhande;निंबाळकर=nimbalkar
घोरपडे=ghorpade;शिर्के=shirke;माने=mane;तेंडुलकर=tendulkar;राऊत=raut;वैद्य=vaidya;सोनवणे=sonawane;खैरनार=khairnar
अभ्यंकर=abhyankar;सहस्रबुद्धे=sahasrabuddhe;दीक्षित=dixit;कऱ्हाडे=karhade;शेख=shaikh;अग्रवाल=agarwal;जैन=jain;यादव=yadav
विठ्ठल=vitthal;सिद्धार्थ=siddharth;ऐश्वर्या=aishwarya;स्वप्नील=swapnil;पृथ्वीराज=prithviraj;ओंकार=omkar;वैशाली=vaishali
मोदक=modak;थालीपीठ=thalipeeth;पिठलं=pithla;भाकरी=bhakri;सोलकढी=solkadhi;अळूवडी=alu vadi;साबुदाणा खिचडी=sabudana khichdi
मिसळ पाव=misal pav;पोहे=pohe,poha;शिरा=sheera;उसळ=usal;आमटी=amti;भरली वांगी=bharli vangi;रसमलाई=rasmalai;कुल्फी=kulfi
दाल फ्राय=dal fry;नूडल्स=noodles;कटलेट=cutlet;मटण=mutton;फ्रूट=fruit;कॉफी=coffee;ज्यूस=juice;केक=cake;कोल्हापुरी=kolhapuri
मोहरी=mohari;वेलची=velchi;कोथिंबीर=kothimbir;लसूण=lasun;खोबरे=khobre;गूळ=gul;बेसन=besan;रवा=rava;काजू=kaju;हिंग=hing
सिद्धिविनायक=siddhivinayak;अक्षता=akshata;शुभारंभ=shubharambh;सोसायटी=society;क्लब=club;मंदिर=mandir;फार्म=farm
रॉयल=royal;सेंटर=centre;पिंपरी=pimpri;औंध=aundh;सिंहगड=sinhagad;हिंजवडी=hinjewadi;नाशिक=nashik;स्वारगेट=swargate
सिंह=singh;सय्यद=sayyed,syed;अय्यर=iyer;प्रज्ञा=pragya;सचिन=sachin;हुसेन=hussain,husain;रहमान=rehman,rahman;कुरेशी=qureshi
फर्नांडिस=fernandes;डिसोझा=d'souza;मॅथ्यू=mathew;बियाणी=biyani;माहेश्वरी=maheshwari;नायर=nair;शेट्टी=shetty;श्रीनिवास=srinivas
`);
