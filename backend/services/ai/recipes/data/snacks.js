// The format is described in ../recipeBase.js.
export default `
# snack
Kanda poha | कांदा पोहे | poha, pohe, कांदेपोहे : poha 5, *onion 2.5, peanut 0.5, lemon 15, sugar 0.15, @bhaji
Upma | उपमा | uppit, उप्पीट, rava upma, सांजा : rava 4.5, onion 1.8, urad 0.12, ginger 0.08, @bhaji, oil 0.3
Sabudana khichdi | साबुदाणा खिचडी | : sabudana 6, peanut 2, potato 2, ghee 0.8, cumin 60, chilli 0.2, sugar 0.2, lemon 10, salt 0.12
Sabudana vada | साबुदाणा वडा | : sabudana 3, potato 3.5, peanut 1.2, oil 2.2, cumin 40, chilli 0.15, salt 0.1
Batata vada | बटाटा वडा | बटाटेवडा, aloo bonda : potato 7, garlic 0.15, ginger 0.1, @bhaji 0.5, @batter 0.8
Vada pav | वडापाव | : pav 105, potato 7, garlic 0.25, ginger 0.1, dry-coconut 0.3, @bhaji 0.5, @batter 0.8
Kanda bhajji | कांदा भजी | onion pakoda, kanda bhaji, khekda bhaji, खेकडा भजी : *onion 5, rice-flour 0.3, @batter
Batata bhajji | बटाटा भजी | aloo pakoda : *potato 4, @batter
Mix pakoda | मिक्स भजी | pakoda, veg pakoda, भजी : *potato 2, onion 2, spinach 0.7, chilli 0.3, @batter
Moong bhajji | मूग भजी | moong dal pakoda, moong bhaji : moong-dal 3.2, oil 2, chilli 0.15, ginger 0.1, coriander 0.2, salt 0.08
Paneer pakoda | पनीर पकोडा | : *paneer 4, chaat 50, @batter 0.8
Bread pakoda | ब्रेड पकोडा | bread pattice : bread 105, potato 4, chilli 0.1, @batter
Kothimbir vadi | कोथिंबीर वडी | : coriander 2.5, rice-flour 0.4, sesame 0.15, chilli 0.12, garlic 0.1, @batter 0.9
Alu vadi | अळूवडी | patra, अळूची वडी : alu-leaf 2, tamarind 0.2, jaggery 0.4, sesame 0.12, goda 50, @batter 0.9
Surali vadi | सुरळीची वडी | khandvi, खांडवी : besan 1.6, curd 2, coconut 2, @bhaji 0.4
Dhokla | ढोकळा | khaman, khaman dhokla : besan 3.2, sugar 0.6, lemon 20, soda 50, coconut 1, @bhaji 0.6
Samosa | समोसा | Punjabi samosa : maida 2.5, *potato 5, peas 0.8, oil 2.2, ajwain 20, dhana 50, garam 50, chilli 0.12, salt 0.1
Kachori | कचोरी | : maida 2.8, moong-dal 1.2, besan 0.3, oil 2.4, fennel 50, garam 50, red-chilli 50, salt 0.09
Veg cutlet | व्हेज कटलेट | cutlet, veg pattice : potato 4.5, *@veg 0.35, beet 0.5, crumbs 0.9, oil 1.5, garam 50, salt 0.09
Hara bhara kabab | हरा भरा कबाब | veg kabab : potato 3.5, spinach 2, peas 1.5, crumbs 0.7, oil 1.4, chilli 0.12, chaat 50, salt 0.08
Paneer tikka | पनीर टिक्का | tandoori paneer : *paneer 6, capsicum 1.2, onion 1.2, besan 0.2, @tikka
Cheese corn balls | चीज कॉर्न बॉल्स | cheese balls : potato 3, *corn 1.5, cheese 1.5, crumbs 0.8, @crisp 0.8
French fries | फ्रेंच फ्राईज | finger chips : potato 11, oil 1.8, ketchup 1, salt 0.07
Veg sandwich | व्हेज सँडविच | sandwich : bread 210, butter 0.8, *cucumber 2, tomato 2, potato 2, coriander 0.4, mint 0.2, chaat 50
Aloo tikki | आलू टिक्की | aloo tikki chaat : *potato 8, cornflour 0.4, oil 1.2, @chutneys, salt 0.06
Pani puri | पाणीपुरी | golgappa, pani ke batashe, puchka : chaat-puri 600, vatana 1.2, potato 2, @chutneys 1.5
Sev puri | शेवपुरी | sev batata puri : chaat-puri 500, potato 3, onion 1.5, sev 1.2, @chutneys
Dahi puri | दही पुरी | papdi chaat, पापडी चाट, SPDP : chaat-puri 500, potato 3, curd 4, sev 0.8, sugar 0.3, @chutneys
Samosa chaat | समोसा चाट | : maida 2.5, potato 5, vatana 1.5, curd 2.5, onion 1, sev 0.5, oil 2.2, garam 50, @chutneys, salt 0.08
Katori chaat | कटोरी चाट | basket chaat, chaat : maida 2, potato 3, chole 1, curd 3, sev 0.6, oil 1.5, @chutneys
Bhel | भेळ | bhel puri, oli bhel : murmura 2.2, farsan 1.8, sev 0.7, onion 1.8, tomato 1.5, @chutneys
Dahi vada | दहीवडा | dahi bhalla : urad 2, curd 7, oil 1.4, sugar 0.6, cumin 40, @chutneys 0.5, salt 0.06
Dabeli | दाबेली | : pav 105, potato 5, peanut 0.6, pomegranate 0.6, sev 0.5, butter 0.5, garam 80, @chutneys 0.7
Chivda | चिवडा | poha chivda : poha 2.8, peanut 0.7, dry-coconut 0.3, sugar 0.15, @phodni 0.7
Upvas pattice | उपवासाचे पॅटिस | upvas kachori : potato 8, coconut 5, peanut 0.6, rajgira 0.5, chilli 0.12, sugar 0.15, oil 1.8, salt 0.09
Tomato omelette | टोमॅटो ऑम्लेट | veg omelette : besan 3.5, rice-flour 0.6, tomato 3, onion 1.5, chilli 0.12, coriander 0.2, oil 1, salt 0.1
# meal
Upvas misal | उपवासाची मिसळ | : sabudana 3, potato 5, peanut 3, potato-chivda 2.5, curd 2.5, cucumber 1.5, ghee 0.7, cumin 60, chilli 0.2, sugar 0.2, lemon 15, salt 0.17
Misal pav | मिसळ पाव | misal, Kolhapuri misal, Puneri misal : matki 3, farsan 3.5, pav 210, onion 2, tomato 1.5, @vatan, oil 0.6, kanda-lasun 300, lemon 25
Pav bhaji | पावभाजी | : pav 220, potato 7, cauliflower 2, peas 1.5, capsicum 1.2, tomato 5, onion 4, butter 1.8, garlic 0.25, pav-masala 300, red-chilli 100, lemon 25, coriander 0.3, salt 0.2
Ragda pattice | रगडा पॅटिस | : vatana 3, potato 8, cornflour 0.3, onion 1.5, sev 0.6, oil 1.2, turmeric 25, @chutneys, salt 0.12
Chole bhature | छोले भटुरे | : chole 3.5, @gravy, chole-masala 150, @naan, oil 2.5
Puri bhaji | पुरी भाजी | : atta 6, oil 3, potato 10, onion 1.5, @bhaji, salt 0.08
Dal baati | दाल बाटी | dal batti, वरण बट्टी : atta 7, rava 1, ghee 2, toor 3, @dal, salt 0.1
`;
