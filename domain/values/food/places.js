// Model-written: the towns and address words of a venue or a letterhead, whose Latin spelling hides which a, t or d is
// meant. The format is described in vocabulary.js.
export default `
maharashtra महाराष्ट्र | thane ठाणे | palghar पालघर | raigad रायगड | alibag alibaug अलिबाग | ratnagiri रत्नागिरी | sindhudurg सिंधुदुर्ग | chiplun चिपळूण
satara सातारा | sangli सांगली | kolhapur कोल्हापूर | solapur सोलापूर | karad कराड | baramati बारामती | pandharpur पंढरपूर | miraj मिरज
ichalkaranji इचलकरंजी | phaltan फलटण | barshi बार्शी | indapur इंदापूर | daund दौंड | shirur शिरूर | junnar जुन्नर | saswad सासवड | chakan चाकण
lonavala lonavla लोणावळा | talegaon तळेगाव | alandi आळंदी | mahabaleshwar महाबळेश्वर | ahmednagar अहमदनगर | ahilyanagar अहिल्यानगर | shirdi शिर्डी
sangamner संगमनेर | malegaon मालेगाव | dhule धुळे | jalgaon जळगाव | bhusawal भुसावळ | nandurbar नंदुरबार | aurangabad औरंगाबाद
chhatrapati छत्रपती | sambhajinagar संभाजीनगर | jalna जालना | beed बीड | latur लातूर | nanded नांदेड | parbhani परभणी | hingoli हिंगोली
dharashiv धाराशिव | osmanabad उस्मानाबाद | nagpur नागपूर | amravati अमरावती | akola अकोला | buldhana बुलढाणा | washim वाशिम | yavatmal यवतमाळ
wardha वर्धा | chandrapur चंद्रपूर | gondia गोंदिया | bhandara भंडारा | gadchiroli गडचिरोली | belgaum बेळगाव | goa गोवा
kalyan कल्याण | dombivli dombivali डोंबिवली | panvel पनवेल | vashi वाशी | vasai वसई | virar विरार | bhiwandi भिवंडी | badlapur बदलापूर
dadar दादर | andheri अंधेरी | borivali बोरिवली | ghatkopar घाटकोपर | mulund मुलुंड | girgaon गिरगाव | kothrud कोथरूड | pimpri पिंपरी
chinchwad चिंचवड | nigdi निगडी | bhosari भोसरी | wakad वाकड | baner बाणेर | aundh औंध | hinjewadi हिंजवडी | katraj कात्रज | warje वारजे
kharadi खराडी | wagholi वाघोली | dhankawadi धनकवडी | swargate स्वारगेट | sinhagad सिंहगड | shivajinagar शिवाजीनगर | deccan डेक्कन
peth पेठ | chowk चौक | galli गल्ली | marg मार्ग | naka नाका | phata फाटा | wada वाडा | chawl चाळ | taluka तालुका | district जिल्हा | sector सेक्टर
east पूर्व | west पश्चिम | opposite समोर | maidan मैदान | bhavan भवन | sabhagruha sabhagriha सभागृह | sadashiv सदाशिव | mahatma महात्मा
somwar सोमवार | mangalwar मंगळवार | budhwar बुधवार | guruwar गुरुवार | shukrawar शुक्रवार | shaniwar शनिवार | raviwar रविवार
karve कर्वे | tilak टिळक | ambedkar आंबेडकर | phule फुले | tempo टेम्पो | mandap मंडप | generator जनरेटर
`;
