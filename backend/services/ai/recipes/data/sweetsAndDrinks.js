// The format is described in ../recipeBase.js.
export default `
# sweet
Puran poli | पुरणपोळी | : chana-dal 3.2, jaggery 3.2, atta 2, maida 0.5, oil 0.5, ghee 0.8, cardamom 25, nutmeg 10
Gul poli | गूळपोळी | tilgul poli, गुळाची पोळी : jaggery 2.8, sesame 0.7, besan 0.5, atta 3, oil 0.6, ghee 0.5, cardamom 20
Ukadiche modak | उकडीचे मोदक | modak : rice-flour 3, coconut 16, jaggery 2.4, ghee 0.5, cardamom 25, nutmeg 10
Shrikhand | श्रीखंड | kesar shrikhand, elaichi shrikhand : chakka 5.5, sugar 4, cardamom 25, pista 100, saffron 2
Amrakhand | आम्रखंड | mango shrikhand : chakka 5, sugar 3.2, *mango 1.7, cardamom 15
Basundi | बासुंदी | : milk 24, sugar 1.8, @nuts, nutmeg 10
Rabdi | रबडी | rabri : milk 26, sugar 1.5, @nuts, saffron 1
Sitaphal rabdi | सीताफळ रबडी | : milk 21, *sitaphal 2.5, sugar 1.3, @nuts
Aamras | आमरस | mango ras : mango 11, sugar 0.7, milk 1, cardamom 15
Gulab jamun | गुलाबजाम | gulab jam, kala jamun, गुलाब जामुन : khava 3, maida 0.6, sugar 5, oil 1.5, cardamom 20, soda 10
Jalebi | जिलेबी | jilbi, जिलबी : maida 2.2, curd 0.4, sugar 4.5, ghee 1.8, saffron 1, lemon 4
Imarti | इमरती | jangiri : urad 1.7, sugar 4.5, ghee 1.8, cardamom 15
Malpua | मालपुवा | : maida 1.8, khava 0.8, milk 3, sugar 3.2, ghee 1.5, fennel 30
Rasgulla | रसगुल्ला | : milk 15, sugar 4.5, vinegar 300
Rasmalai | रसमलाई | angoori rasmalai, angoor malai : milk 25, sugar 3.5, vinegar 200, pista 120, saffron 2, cardamom 15
Sheera | शिरा | rava sheera, sooji halwa, prasad sheera, प्रसादाचा शिरा : rava 2.5, sugar 2.5, ghee 1.8, milk 4, raisin 0.15, @nuts
Pineapple sheera | अननसाचा शिरा | : rava 2.3, sugar 2.5, ghee 1.6, *pineapple 2.5, milk 2, @nuts
Gajar halwa | गाजर हलवा | : *carrot 9, milk 5, khava 1.2, sugar 2, ghee 0.7, @nuts
Dudhi halwa | दुधी हलवा | : *dudhi 10, milk 4, khava 1.3, sugar 2, ghee 0.7, @nuts
Moong dal halwa | मूग डाळ हलवा | moong halwa : moong-dal 2, ghee 1.9, sugar 2.3, khava 0.8, milk 3, @nuts
Lapsi | लापशी | gavhachi kheer, गव्हाची खीर : dalia 2.5, jaggery 2.7, ghee 0.9, dry-coconut 0.25, @nuts
Rice kheer | तांदळाची खीर | kheer, payasam, phirni, फिरनी : milk 13, *rice 0.8, sugar 1.4, raisin 0.12, @nuts
Shevai kheer | शेवयांची खीर | vermicelli kheer, sheer khurma, शेवया खीर : milk 12, *vermicelli 0.9, sugar 1.3, ghee 0.2, @nuts
Motichoor ladoo | मोतीचूर लाडू | boondi ladoo, ladoo : besan 1.7, sugar 2.6, ghee 1.4, magaz 0.1, cardamom 20
Besan ladoo | बेसन लाडू | : besan 2.2, sugar 1.7, ghee 1.1, raisin 0.1, cardamom 20
Rava ladoo | रवा लाडू | : rava 2.2, sugar 1.7, ghee 0.7, coconut 3, raisin 0.1, cardamom 20
Sweet boondi | गोड बुंदी | boondi : besan 2, sugar 3.3, oil 1.6, cardamom 20
Kaju katli | काजू कतली | kaju barfi : cashew 2.3, sugar 1.4, ghee 0.1
Barfi | बर्फी | mawa barfi, malai barfi : khava 3.7, sugar 1.2, pista 80, cardamom 15
Pedha | पेढा | पेढे : khava 3, sugar 1, cardamom 20, saffron 1
Naralachi vadi | नारळाची वडी | coconut barfi : coconut 11, sugar 2.2, milk 1.2, ghee 0.1, cardamom 20
Mohanthal | मोहनथाळ | : besan 1.8, ghee 1.2, sugar 1.7, khava 0.5, @nuts
Balushahi | बालुशाही | : maida 2.4, ghee 1.8, curd 0.4, sugar 2.6, baking-powder 25
Karanji | करंजी | gujiya : maida 1.7, rava 0.4, dry-coconut 1.1, sugar 1.1, oil 1.3, @nuts
Shahi tukda | शाही तुकडा | : bread 60, milk 12, sugar 2, ghee 1, @nuts
Fruit custard | फ्रूट कस्टर्ड | fruit salad, custard, फ्रूट सॅलड : milk 8, custard 400, sugar 1.1, banana 18, apple 1.5, pomegranate 0.8
Ice cream | आईस्क्रीम | vanilla ice cream : ice-cream 10
Kulfi | कुल्फी | malai kulfi, matka kulfi : milk 16, sugar 1.3, khava 0.5, @nuts
Falooda | फालुदा | : milk 10, ice-cream 5, rose-syrup 1.5, vermicelli 0.5
# drink
Tea | चहा | chai, masala chai, masala tea : milk 5.5, tea 280, sugar 1, ginger 0.12, cardamom 10
Coffee | कॉफी | hot coffee, filter coffee : milk 8, coffee 150, sugar 1
Cold coffee | कोल्ड कॉफी | : milk 15, coffee 200, sugar 1.6, ice-cream 2
Masala doodh | मसाला दूध | masala milk, kesar milk, badam milk : milk 17, sugar 1.2, @nuts, pista 80, saffron 2
Taak | ताक | buttermilk, chaas, masala taak, छास : curd 5.5, cumin 40, salt 0.09
Mattha | मठ्ठा | : curd 6, ginger 0.08, chilli 0.06, coriander 0.15, cumin 40, sugar 0.15, salt 0.09
Lassi | लस्सी | sweet lassi : curd 12, milk 2, sugar 2, cardamom 15
Mango lassi | मँगो लस्सी | : curd 10, *mango 3.4, sugar 1.4
Mango milkshake | मँगो मिल्कशेक | mango shake, mastani, मस्तानी : milk 12, *mango 4, sugar 1
Milkshake | मिल्कशेक | vanilla shake : milk 15, ice-cream 3, sugar 1.2
Virgin mojito | व्हर्जिन मोजितो | mojito : soda-water 13, lemon 50, mint 0.4, sugar 1.8
Lemon soda | लिंबू सोडा | lime soda, masala soda : soda-water 15, lemon 50, sugar 1.5, salt 0.05
Piyush | पियुष | : chakka 2.5, curd 6, sugar 2.8, nutmeg 10, saffron 1
Solkadhi | सोलकढी | : coconut 16, kokum 0.35, garlic 0.06, chilli 0.06, coriander 0.1, salt 0.09
Kokum sharbat | कोकम सरबत | kokum juice : kokum-syrup 3, cumin 30, salt 0.04
Limbu sharbat | लिंबू सरबत | lemonade, nimbu pani, lemon juice, fresh lime : lemon 60, sugar 2.2, salt 0.05
Rose sharbat | रोझ सरबत | गुलाब सरबत : rose-syrup 3, lemon 10
Kairi panha | कैरीचे पन्हे | panha, aam panna, पन्हं : raw-mango 4, jaggery 2.6, cardamom 20, salt 0.04
Jaljeera | जलजिरा | : mint 0.4, lemon 30, cumin 100, chaat 120, sugar 0.6, boondi 0.2
Watermelon juice | कलिंगड ज्यूस | : *watermelon 25, sugar 0.6, lemon 8
`;
