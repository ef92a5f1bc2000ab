// Different words for one food. Each stands for all its spellings in the other lists.
export default `
rice bhat chawal | bhaji sabzi | pakoda bhajji | plain sadha | sweet god meetha | ghee tup | stuffed bharli bharleli bharwa | tea chai
curd dahi | taak chaas | coconut naral | lemon limbu nimbu | garlic lasun lasooni | tamarind chinch imli | milkshake shake | soup shorba
potato aloo batata batate | cauliflower gobi flower | cabbage kobi | peas matar | brinjal vangi vanga vange baingan | okra bhendi bhindi
spinach palak | dudhi lauki | pumpkin bhopla | carrot gajar | tomato tamatar | onion kanda kande pyaz | cucumber kakdi | cashew kaju
chicken murgh kombdi | mutton gosht | fish macchi mase masa | prawns prawn kolambi jhinga | egg eggs andi ande
mango amba aam | pineapple ananas | apple safarchand | banana kela keli | orange santra | watermelon kalingad | guava peru
pomegranate anar dalimb | almond badam | pickle lonche achar | milk doodh | mint pudina | coriander kothimbir | fig anjeer | saffron kesar
`;
