// The format is described in ../recipeBase.js.
export default `
# snack
Idli | इडली | : rice 3.5, urad 1.2, oil 0.1, salt 0.08
Rava idli | रवा इडली | : rava 4, curd 3, soda 30, cashew 0.1, @phodni 0.6
Medu vada | मेदू वडा | udid vada, उडीद वडा : urad 3.5, oil 2.2, chilli 0.1, ginger 0.08, curry-leaf 50, pepper 20, salt 0.08
Dal vada | डाळ वडा | masala vada : chana-dal 3.5, onion 1, oil 2, chilli 0.12, fennel 30, curry-leaf 50, salt 0.08
Plain dosa | साधा डोसा | dosa, paper dosa, set dosa : @dosa
Masala dosa | मसाला डोसा | : @dosa, *potato 6, onion 1.8, @bhaji 0.6
Mysore masala dosa | म्हैसूर मसाला डोसा | : @dosa, *potato 6, onion 1.8, @bhaji 0.6, dry-chilli 120, garlic 0.15, butter 0.5
Rava dosa | रवा डोसा | : rava 2, rice-flour 2, maida 0.8, onion 1, chilli 0.1, cumin 40, oil 1, salt 0.09
Onion uttapam | कांदा उत्तप्पा | uttapam, uttappa : @dosa, *onion 3, chilli 0.12, coriander 0.2
Appe | आप्पे | paniyaram : @dosa, onion 1, chilli 0.1, curry-leaf 40
Pongal | पोंगल | ven pongal : rice 3, moong-dal 1.4, ghee 0.8, cashew 0.2, pepper 40, cumin 50, ginger 0.1, salt 0.11
# side
Sambar | सांबार | : toor 2, drumstick 1, pumpkin 1.2, onion 1.2, tomato 1.5, tamarind 0.2, sambar 200, @phodni
Rasam | रस्सम | : toor 0.6, tomato 4, tamarind 0.25, garlic 0.12, pepper 50, @phodni 0.7
Avial | अवियल | : *@veg, pumpkin 1.5, drumstick 1, coconut 6, curd 1.5, @bhaji 0.6
# rice
Lemon rice | लेमन राईस | chitranna, चित्रान्न : rice 5, lemon 30, peanut 0.5, chana-dal 0.15, @bhaji
Curd rice | दही भात | dahi butti, दही बुत्ती : rice 3.5, curd 6, milk 2, ginger 0.08, @bhaji 0.6
Tamarind rice | चिंचेचा भात | puliyogare : rice 5, tamarind 0.45, peanut 0.5, jaggery 0.15, dry-chilli 60, @phodni
Tomato rice | टोमॅटो राईस | : rice 5, *tomato 3.5, onion 1.5, sambar 100, @bhaji
Bisi bele bath | बिसीबेळे भात | sambar rice : rice 3.5, toor 1.8, *@veg 0.5, tamarind 0.2, sambar 250, ghee 0.4, @phodni
# relish
Coconut chutney | नारळाची चटणी | khobra chutney, खोबऱ्याची चटणी : coconut 10, chana-dal 0.4, chilli 0.15, ginger 0.05, @phodni 0.35
Tomato chutney | टोमॅटो चटणी | : tomato 3, onion 1, dry-chilli 50, @phodni 0.4
`;
