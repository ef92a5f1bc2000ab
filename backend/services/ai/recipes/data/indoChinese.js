// The format is described in ../recipeBase.js.
export default `
# snack
Veg Manchurian | व्हेज मंचुरियन | Manchurian : *@wok-veg 2, @crisp, @wok, chilli-sauce 200
Gobi Manchurian | गोबी मंचुरियन | : *cauliflower 7, @crisp, @wok, chilli-sauce 200, ketchup 0.4
Paneer chilli | पनीर चिली | : *paneer 5, capsicum 1.5, onion 1.5, chilli 0.2, @crisp 0.7, @wok, chilli-sauce 250
Paneer 65 | पनीर 65 | : *paneer 5.5, curd 0.8, red-chilli 90, curry-leaf 60, garlic 0.15, @crisp
Veg crispy | व्हेज क्रिस्पी | : *@veg 0.7, baby-corn 1, capsicum 1, @crisp, @wok, schezwan 0.5
Crispy corn | क्रिस्पी कॉर्न | : *corn 6, onion 0.8, capsicum 0.5, chaat 50, @crisp
Veg spring roll | व्हेज स्प्रिंग रोल | spring roll : *@wok-veg 1.4, maida 2.2, cornflour 0.3, oil 1.8, @wok 0.7
Veg momos | व्हेज मोमोज | momos, momo : *@wok-veg 1.5, maida 2.5, onion 1, schezwan 0.8, @wok 0.6
Chinese bhel | चायनीज भेळ | : noodles 3, @wok-veg, oil 1.6, schezwan 0.8, ketchup 0.5, salt 0.05
# rice
Veg fried rice | व्हेज फ्राईड राईस | fried rice : basmati 5, *@wok-veg, beans 0.5, @wok, salt 0.05
Schezwan fried rice | शेजवान फ्राईड राईस | Schezwan rice : basmati 5, *@wok-veg, schezwan 1, @wok
Hakka noodles | हक्का नूडल्स | noodles, chow mein, चाऊमीन : noodles 5, *@wok-veg 1.2, onion 1, @wok, chilli-sauce 200
Schezwan noodles | शेजवान नूडल्स | : noodles 5, *@wok-veg 1.2, schezwan 1, @wok
White sauce pasta | व्हाईट सॉस पास्ता | Alfredo pasta, pasta : pasta 3.5, milk 6, maida 0.4, butter 0.5, cheese 0.7, *corn 0.8, capsicum 0.7, herbs 30, salt 0.1
Red sauce pasta | रेड सॉस पास्ता | arrabbiata pasta : pasta 3.5, tomato 6, onion 1, garlic 0.2, oil 0.5, cheese 0.4, *capsicum 1, herbs 30, salt 0.1
# soup
Manchow soup | मंचाव सूप | : *@wok-veg 0.7, noodles 0.6, oil 0.4, soy-sauce 300, @soup
Hot and sour soup | हॉट अँड सोर सूप | : *@wok-veg 0.7, soy-sauce 300, vinegar 250, chilli-sauce 250, @soup
Sweet corn soup | स्वीट कॉर्न सूप | corn soup : corn 2.5, *carrot 0.6, sugar 0.15, @soup
Veg clear soup | व्हेज क्लिअर सूप | veg soup, soup : *@wok-veg 0.9, @soup 0.8
Lemon coriander soup | लेमन कोरिअँडर सूप | : *@wok-veg 0.6, lemon 25, coriander 0.5, @soup
Cream of mushroom soup | क्रीम ऑफ मशरूम सूप | cream of mushroom, क्रीम ऑफ मशरूम : *mushroom 2.5, milk 5, maida 0.4, butter 0.4, cream 0.5, onion 0.7, pepper 30, salt 0.11
Tomato soup | टोमॅटो सूप | cream of tomato soup, cream of tomato, क्रीम ऑफ टोमॅटो : *tomato 9, onion 0.7, butter 0.3, cream 0.4, cornflour 0.2, sugar 0.3, bread 20, pepper 30, salt 0.11
`;
