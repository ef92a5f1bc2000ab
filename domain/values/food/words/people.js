// Names whose English spelling does not follow their sound, and words that the app shows translated, so that they are
// found by either. The format is described in ../vocabulary.js.
export default `
john जॉन | george जॉर्ज | michael मायकल मायकेल | peter पीटर | james जेम्स | david डेव्हिड डेविड | mary मेरी | stephen steven स्टीफन स्टीव्हन
charles चार्ल्स | simon सायमन | xavier झेवियर झेव्हियर | francis फ्रान्सिस | lawrence लॉरेन्स | vincent व्हिन्सेंट विन्सेंट | jacob जेकब | isaac आयझॅक
christopher ख्रिस्तोफर क्रिस्टोफर | christina ख्रिस्तिना क्रिस्टीना | anthony antony अँथनी अँथोनी | andrew अँड्र्यू | alice ॲलिस | grace ग्रेस | jane जेन
elizabeth एलिझाबेथ | catherine कॅथरीन | margaret मार्गारेट | teresa theresa तेरेसा टेरेसा | lucy लुसी | nancy नॅन्सी | cecilia सिसिलिया | irene आयरीन
joyce जॉईस | rachel रेचल | angela अँजेला | michelle मिशेल | brian ब्रायन | ryan रायन | ivan आयव्हन | cyril सिरिल | cyrus सायरस | gerald जेराल्ड
raymond रेमंड | roger रॉजर | richard रिचर्ड | william विल्यम | wilson विल्सन | johnson जॉन्सन | joseph जोसेफ | thomas थॉमस टॉमस | louis लुईस लुई
dsouza डिसोझा डिसूझा डिसोजा डिसूजा | dcosta डिकॉस्टा डिकोस्टा | dsilva डिसिल्वा डिसिल्व्हा | dmello डिमेलो | dcruz डिक्रूझ | dcunha डिकुन्हा
fernandes fernandez फर्नांडिस फर्नांडेस | rodrigues रॉड्रिग्ज रॉड्रिक्स रॉड्रिग्स | gonsalves गोन्साल्विस गोन्सालवीस | pereira परेरा पेरेरा | gomes गोम्स
lopes लोपीस लोपेस | dias डायस | mendes मेंडिस | menezes मिनेझिस | almeida आल्मेडा अल्मेडा | carvalho कार्व्हालो | coutinho कुटिन्हो | sequeira सिक्वेरा
mohammed mohammad muhammad mohd मोहम्मद महंमद मुहम्मद महम्मद | syed sayyed sayyad saiyed सय्यद सैयद | thackeray ठाकरे | dr doctor डॉ डॉक्टर | adv advocate ॲड
haldi हळद | wedding-lunch लग्नाचे-जेवण | reception स्वागत-समारंभ | main-course मुख्य-जेवण | cook आचारी | server वाढपी | helper मदतनीस
transport वाहतूक | rent भाडे | staff-wages कामगारांची-मजुरी
`;
