// The words that dish names are made of. Each group means one thing, and its first word stands for it.
// A word brings with it every spelling and synonym that domain/values/food has for it.

/** Words for an ingredient that can be a dish's main one. The first is its key, or the key of a base. */
export const MAIN_INGREDIENTS = {
    savoury: `
        veg vegetable vegetables veggie | paneer | mushroom अळंबी | corn मका | baby-corn | potato batatyachi
        cauliflower | cabbage | peas | brinjal वांग्याची वांग्याचे | okra | spinach saagwala | methi
        capsicum shimla ढोबळी | tondli | gavar | drumstick shevga शेवग्याची | dudhi | pumpkin | carrot | beet
        tomato | onion | cucumber | cheese | soya soyabean | cashew | matki | moong मुगाची | chavli | rajma
        chole chana | masoor | chicken tangdi | mutton lamb | keema
        fish surmai pomfret bangda rawas bombil माशाचे | prawns | egg अंड्याची`,
    fruit: `
        mango आंब्याचा | sitaphal | strawberry | pineapple | apple | banana | orange | watermelon | mosambi | guava
        pomegranate`,
};

/** The weight of an ingredient that stands in for 1 kg of paneer or fresh vegetables, where it is not 1. Dry pulses swell. */
export const BULK = {
    soya: 0.35,
    cashew: 0.5,
    cheese: 0.5,
    matki: 0.55,
    moong: 0.55,
    chavli: 0.55,
    rajma: 0.55,
    chole: 0.55,
    masoor: 0.55,
    vatana: 0.55,
    val: 0.55,
    'kala-chana': 0.55,
    boondi: 0.4,
    rice: 0.5,
    vermicelli: 0.5,
    chicken: 2.2,
    mutton: 2.1,
    fish: 2,
    prawns: 1.6,
    keema: 1.6,
    egg: 1.4,
    watermelon: 1.3,
};

// `non` stands for any meat that the ingredient list lacks.
export const SAME_WORDS = `
    rice | sabzi | pakoda pakode | masala curry gravy | kadai | kadhi | dal | pulao pilaf | biryani | ladoo
    korma kurma | jeera | kabab kababs kebabs | sharbat | vada vade | pav | mix | chilli | fry | fried | soup
    juice | roll rolls | schezwan | makhani | sukka सुके | poha | dosa | barfi | pattice | milkshake | tea
    bharli bharla | bhatura bhature | non crab lobster squid duck beef pork kaleji | chutney | salad | balls ball
    coconut नारळाची | plain | sev | curd | garlic | butter | upvas उपवासाची उपवासाचे उपवासाचा | lemon`;

/** Names for a restaurant gravy. With a main ingredient, one of them makes a kind of "masala". */
export const GRAVY_STYLES = `
    lababdar | pasanda | angara | maratha | jaipuri | hyderabadi | patiala | peshawari | lajawab | maharaja
    toofani | bhuna | tawa | achari | dopyaza | amritsari | chettinad | lahori | afghani | rara | kalimirch
    kasturi | nawabi`;

/** Words that say nothing about the recipe. */
export const FILLERS = `
    special spl स्पेशल fresh ताजे ताजी garam गरम गरमागरम live लाईव्ह counter stall unlimited homemade घरगुती pure tasty
    with and n n' अँड ॲण्ड आणि व ka ki ke chi cha che ची चा चे the of full half plate प्लेट pc pcs piece pieces पीस नग dry ड्राय`;
