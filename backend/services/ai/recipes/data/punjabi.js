// The format is described in ../recipeBase.js.
export default `
# side
Paneer butter masala | पनीर बटर मसाला | paneer makhani, paneer makhanwala, butter paneer : *paneer 5, @makhani
Paneer masala | पनीर मसाला | paneer curry, paneer bhaji : *paneer 5, @gravy, cashew 0.3
Paneer tikka masala | पनीर टिक्का मसाला | : *paneer 5, capsicum 1, curd 1, tandoori 100, @gravy, cream 0.4
Kadai paneer | कढई पनीर | paneer kadhai, karahi paneer : *paneer 5, capsicum 1.8, @gravy, dry-chilli 50
Shahi paneer | शाही पनीर | paneer korma : *paneer 5, @white, saffron 1
Palak paneer | पालक पनीर | saag paneer : *paneer 4, spinach 7, @gravy 0.6, cream 0.4, salt 0.04
Matar paneer | मटार पनीर | : *paneer 3.5, peas 2.5, @gravy
Paneer bhurji | पनीर भुर्जी | : *paneer 6, capsicum 1, @dry, butter 0.2
Malai kofta | मलई कोफ्ता | : paneer 2, potato 3, cornflour 0.4, raisin 0.1, oil 1.2, @white
Veg kofta | व्हेज कोफ्ता | veg kofta curry, kofta curry : *@veg 0.6, potato 2, besan 0.7, oil 1.2, @gravy
Veg Kolhapuri | व्हेज कोल्हापुरी | : *@veg, capsicum 0.8, @gravy, dry-coconut 0.3, kanda-lasun 150, dry-chilli 40
Mix veg | मिक्स व्हेज | mixed vegetable, mix bhaji, veg curry, veg masala : *@veg, potato 1.5, @gravy 0.8
Veg handi | व्हेज हंडी | diwani handi : *@veg, @gravy, cashew 0.3, cream 0.5
Veg kadai | व्हेज कढई | : *@veg, capsicum 1.5, @gravy, dry-chilli 50
Veg makhanwala | व्हेज मखनवाला | veg makhani : *@veg, @makhani
Veg jalfrezi | व्हेज जालफ्रेझी | : *@veg, capsicum 1.5, @dry, ketchup 0.4
Navratan korma | नवरत्न कुर्मा | : *@veg 0.8, paneer 1, pineapple 1, raisin 0.15, @white
Methi matar malai | मेथी मटार मलई | : *peas 4, methi 2, @white
Kaju curry | काजू करी | kaju masala : *cashew 2.5, @gravy, cream 0.5
Mushroom masala | मशरूम मसाला | mushroom curry : *mushroom 6, @gravy
Dum aloo | दम आलू | : *potato 7, curd 1, @gravy, oil 0.5, fennel 30
Aloo matar | आलू मटार | : *potato 5, peas 2.5, @gravy 0.8
Jeera aloo | जिरा आलू | : *potato 9, cumin 120, oil 0.8, chilli 0.15, turmeric 25, coriander 0.2, salt 0.12
Bhindi masala | भेंडी मसाला | : *okra 7.5, @dry
Chole | छोले | chana masala, chole masala, Amritsari chole, Pindi chole : *chole 3.5, @gravy, chole-masala 150
Rajma | राजमा | rajma masala : *rajma 3.2, @gravy
Dal fry | दाल फ्राय | dal curry : toor 2.5, moong-dal 0.5, @dal, oil 0.4, butter 0.2
Dal tadka | दाल तडका | yellow dal : toor 3, @dal, ghee 0.5, dry-chilli 40, hing 10
Dal makhani | दाल मखनी | kali dal, dal Bukhara : black-urad 2.3, rajma 0.5, tomato 3, butter 0.8, cream 0.7, ginger 0.12, garlic 0.15, red-chilli 60, kasuri 20, salt 0.14
Dal palak | दाल पालक | : toor 2.4, *spinach 2.5, @dal, oil 0.5
Kadhi pakoda | कढी पकोडा | Punjabi kadhi : curd 5, onion 1.5, @batter 0.6, @phodni 0.6
# rice
Jeera rice | जिरा राईस | jeera pulao : basmati 5.5, ghee 0.5, cumin 100, coriander 0.15, salt 0.12
Ghee rice | तूप भात | : @pulao, ghee 0.4, cashew 0.2
Veg pulao | व्हेज पुलाव | pulao : *@veg 0.5, @pulao
Matar pulao | मटार पुलाव | matar bhat : *peas 2.5, @pulao
Kashmiri pulao | काश्मिरी पुलाव | : @pulao, pineapple 1, apple 0.7, raisin 0.2, @nuts, saffron 1
Tawa pulao | तवा पुलाव | : *@veg 0.4, basmati 5, onion 1.5, tomato 2, capsicum 1, butter 0.6, pav-masala 180, salt 0.15
# meal
Veg biryani | व्हेज बिर्याणी | biryani, veg dum biryani : *@veg, potato 1.5, @biryani
# bread
Phulka | फुलका | : atta 5, ghee 0.3, salt 0.05
Tandoori roti | तंदुरी रोटी | : atta 5, maida 1, salt 0.08
Butter roti | बटर रोटी | butter tandoori roti : atta 5, maida 1, butter 0.6, salt 0.08
Rumali roti | रुमाली रोटी | : maida 3.5, atta 1.5, milk 1.5, oil 0.3, salt 0.07
Missi roti | मिस्सी रोटी | : atta 3, besan 2.5, onion 0.8, ajwain 25, ghee 0.4, salt 0.09
Naan | नान | : @naan
Butter naan | बटर नान | : @naan, butter 0.8
Garlic naan | गार्लिक नान | : @naan, butter 0.6, garlic 0.4, coriander 0.15
Kulcha | कुलचा | : @naan, butter 0.4, sesame 0.08
Bhatura | भटुरा | bhature, भटुरे : @naan, rava 0.4, oil 2.5
Lachha paratha | लच्छा पराठा | paratha : @dough, ghee 0.6
Aloo paratha | आलू पराठा | : *potato 5, @dough, chilli 0.12, coriander 0.2, garam 40, butter 0.4
Methi paratha | मेथी पराठा | thepla, methi thepla, ठेपला : *methi 1.5, @dough, besan 0.5, turmeric 20, red-chilli 40
# relish
Green salad | ग्रीन सॅलड | salad, veg salad, कचुंबर : cucumber 2.5, tomato 1.5, onion 1.5, carrot 1, beet 0.5, lemon 15
Boondi raita | बुंदी रायता | : *boondi 0.6, curd 5, cumin 25, chaat 25, salt 0.05
Veg raita | व्हेज रायता | raita : curd 4.5, *cucumber 1.2, onion 0.7, tomato 0.7, cumin 25, salt 0.05
Masala papad | मसाला पापड | : papad 105, onion 1.5, tomato 1.5, coriander 0.15, chaat 50, oil 0.4
`;
