// The format is described in ../recipeBase.js.
export default `
# meal
Chicken curry | चिकन करी | chicken masala, chicken gravy : *chicken 13, @gravy 1.2, curd 1
Chicken rassa | चिकन रस्सा | gavran chicken, गावरान चिकन : *chicken 13, @vatan 1.3, kanda-lasun 200
Chicken Kolhapuri | चिकन कोल्हापुरी | : *chicken 13, @vatan 1.3, tomato 1.5, sesame 0.15, kanda-lasun 300
Chicken sukka | चिकन सुक्का | सुकं चिकन : *chicken 13, @vatan, dry-coconut 0.4, kanda-lasun 200
Malvani chicken | मालवणी चिकन | : *chicken 13, @vatan 1.2, coconut 4, malvani 300
Kombdi vade | कोंबडी वडे | vade sagoti : *chicken 13, @vatan 1.2, malvani 300, rice-flour 4.5, urad 0.7, oil 2.5, salt 0.09
Butter chicken | बटर चिकन | murgh makhani, chicken makhanwala : *chicken 11, curd 1, tandoori 120, @makhani 1.2
Chicken handi | चिकन हंडी | : *chicken 13, @gravy 1.2, cashew 0.3, cream 0.5
Chicken kadai | चिकन कढई | : *chicken 13, capsicum 1.5, @gravy 1.2, dry-chilli 60
Chicken tikka masala | चिकन टिक्का मसाला | : *chicken 11, @tikka 0.7, @gravy, cream 0.5
Chicken korma | चिकन कोरमा | Mughlai chicken : *chicken 13, @white 1.2
Mutton curry | मटण करी | mutton masala : *mutton 12, @gravy 1.2, curd 1
Mutton rassa | मटण रस्सा | Kolhapuri mutton : *mutton 12, @vatan 1.3, kanda-lasun 250
Mutton sukka | मटण सुक्का | सुकं मटण, mutton fry : *mutton 12, @vatan, dry-coconut 0.4, kanda-lasun 200
Kala mutton | काळं मटण | Saoji mutton, सावजी मटण : *mutton 12, @vatan 1.4, kala-masala 300
Mutton rogan josh | मटण रोगन जोश | rogan josh : *mutton 12, curd 2.5, @gravy, fennel 50, whole-spice 60
Mutton keema | मटण खिमा | keema, keema masala : *keema 9, peas 1, @gravy
Egg curry | अंडा करी | anda masala, anda rassa : *egg 150, @gravy 1.2
Fish curry | फिश करी | माशाचे कालवण, surmai curry, fish masala : *fish 11, coconut 10, onion 1.5, garlic 0.2, kokum 0.15, malvani 250, turmeric 30, oil 0.7, salt 0.17
Prawns masala | कोळंबी मसाला | prawns curry, कोळंबी रस्सा : *prawns 9, @gravy, coconut 4, malvani 150, kokum 0.08
Chicken biryani | चिकन बिर्याणी | chicken dum biryani : *chicken 13, @biryani 1.2
Mutton biryani | मटण बिर्याणी | mutton dum biryani : *mutton 12, @biryani 1.2
Egg biryani | अंडा बिर्याणी | : *egg 150, @biryani 1.1
Kolambi bhat | कोळंबी भात | prawns pulao : *prawns 6, @pulao 1.2, tomato 1.5, coconut 3, malvani 180
Chicken pulao | चिकन पुलाव | : *chicken 9, @pulao 1.2, curd 1, garam 60
Chicken fried rice | चिकन फ्राईड राईस | : *chicken 4, egg 30, basmati 5, @wok-veg 0.7, @wok, salt 0.06
Egg fried rice | अंडा फ्राईड राईस | : *egg 80, basmati 5, @wok-veg 0.7, @wok, salt 0.06
Chicken noodles | चिकन नूडल्स | chicken hakka noodles : *chicken 4, egg 30, noodles 5, @wok-veg, @wok
# side
Tambda rassa | तांबडा रस्सा | : *mutton 3, @vatan, kanda-lasun 300, sesame 0.1
Pandhra rassa | पांढरा रस्सा | : *mutton 3, coconut 10, cashew 0.3, sesame 0.15, whole-spice 60, ginger 0.1, garlic 0.1, ghee 0.3, salt 0.12
# snack
Chicken tikka | चिकन टिक्का | chicken kabab : *chicken 10, @tikka
Tandoori chicken | तंदुरी चिकन | : *chicken 15, @tikka 1.3, butter 0.3
Chicken seekh kabab | चिकन सीख कबाब | seekh kabab : *chicken 9, onion 1.2, besan 0.3, mint 0.2, ginger 0.12, garlic 0.12, garam 80, butter 0.3, salt 0.1
Chicken 65 | चिकन 65 | chicken fry : *chicken 9, curd 0.8, egg 12, red-chilli 120, curry-leaf 60, garlic 0.15, @crisp
Chicken lollipop | चिकन लॉलीपॉप | : *chicken 11, egg 12, schezwan 0.8, garlic 0.15, @crisp
Chicken chilli | चिकन चिली | : *chicken 8, capsicum 1.5, onion 1.5, egg 10, @crisp 0.8, @wok, chilli-sauce 250
Fish fry | फिश फ्राय | surmai fry, pomfret fry, bangda fry, bombil fry : *fish 11, rava 1, rice-flour 0.5, oil 1.8, malvani 200, turmeric 30, garlic 0.15, lemon 15, salt 0.12
Prawns Koliwada | कोळंबी कोळीवाडा | prawns fry : *prawns 8, garlic 0.15, lemon 12, @batter 0.7
Egg bhurji | अंडा भुर्जी | : *egg 180, @dry
Omelette | ऑम्लेट | masala omelette, omlet : *egg 180, onion 1.8, chilli 0.12, coriander 0.2, oil 0.7, salt 0.07
`;
