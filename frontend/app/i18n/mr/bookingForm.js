export default {
    'price.basis.manual': 'ठरलेली एकूण रक्कम',
    'price.basis.rate': 'ठरलेल्या दराने',
    'price.basis.package': 'पॅकेजच्या दराने',
    'price.basis.dishes': 'पदार्थांच्या दरांची बेरीज',
    'price.plates_one': '{{count, number}} ताट × {{rate, money}}',
    'price.plates_other': '{{count, number}} ताटे × {{rate, money}}',
    'price.extra': 'अतिरिक्त खर्च',
    'price.discount': 'सूट',
    'price.total': 'एकूण',
};
