// What many dishes share, per 100 plates. A recipe takes one as `@name`, or a part of one as `@name 0.5`.
export default {
    phodni: 'oil 0.6, mustard 40, cumin 40, hing 10, turmeric 30, curry-leaf 50, salt 0.12',
    bhaji: '@phodni, oil 0.2, chilli 0.15, coriander 0.2',
    vatan: 'onion 3, dry-coconut 0.6, garlic 0.2, ginger 0.15, oil 1, turmeric 30, red-chilli 100, coriander 0.2, salt 0.16',
    usal: '@phodni, onion 2, tomato 1.5, garlic 0.15, coconut 2, goda 120, red-chilli 80, coriander 0.2',
    gravy: 'onion 4, tomato 3.5, ginger 0.15, garlic 0.2, oil 1, turmeric 25, red-chilli 100, dhana 100, garam 60, coriander 0.2, salt 0.15',
    makhani:
        'tomato 5, onion 2, cashew 0.5, butter 0.7, cream 0.7, oil 0.3, ginger 0.15, garlic 0.15, red-chilli 90, garam 50, kasuri 30, sugar 0.1, salt 0.14',
    white: 'onion 3, cashew 0.7, magaz 0.3, cream 0.8, curd 1, ghee 0.5, ginger 0.1, garlic 0.1, chilli 0.1, whole-spice 40, salt 0.14',
    dry: 'onion 2, tomato 1.5, oil 0.9, ginger 0.1, cumin 40, turmeric 30, red-chilli 70, dhana 80, garam 40, coriander 0.2, salt 0.12',
    dal: 'onion 1, tomato 1.2, garlic 0.15, chilli 0.1, cumin 50, turmeric 30, coriander 0.2, salt 0.14',
    veg: 'cauliflower 2, carrot 1.5, beans 1.2, peas 1.3',
    pulao: 'basmati 5, onion 1, ghee 0.4, oil 0.3, whole-spice 60, salt 0.14',
    biryani:
        'basmati 7, onion 4, tomato 1.5, curd 2, ghee 0.6, oil 1, ginger 0.2, garlic 0.2, chilli 0.15, mint 0.3, coriander 0.3, biryani 250, whole-spice 80, salt 0.25',
    tikka: 'curd 1.5, ginger 0.12, garlic 0.12, tandoori 150, red-chilli 50, chaat 40, lemon 10, oil 0.4, salt 0.09',
    batter: 'besan 2.5, oil 2, red-chilli 50, turmeric 15, ajwain 20, soda 15, salt 0.09',
    crisp: 'cornflour 0.9, maida 0.7, oil 2, pepper 20, salt 0.05',
    wok: 'oil 0.6, garlic 0.25, ginger 0.12, spring-onion 0.6, soy-sauce 250, vinegar 100, pepper 25, salt 0.08',
    'wok-veg': 'cabbage 1.5, carrot 1, capsicum 0.8',
    soup: 'cornflour 0.45, garlic 0.1, ginger 0.08, spring-onion 0.3, oil 0.15, pepper 35, salt 0.11',
    chutneys: 'tamarind 0.25, dates 0.3, jaggery 0.5, mint 0.2, coriander 0.3, chilli 0.1, chaat 60, salt 0.05',
    dosa: 'rice 3.5, urad 1.2, oil 0.7, salt 0.09',
    nuts: 'cashew 0.15, almond 0.15, cardamom 20',
    naan: 'maida 6, curd 0.8, milk 1, sugar 0.1, baking-powder 60, oil 0.3, salt 0.1',
    dough: 'atta 5, oil 0.8, salt 0.08',
};
