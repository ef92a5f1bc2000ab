export default {
    'price.basis.manual': 'Agreed total',
    'price.basis.rate': 'At the agreed rate',
    'price.basis.package': "At the package's price",
    'price.basis.dishes': "Sum of the dishes' prices",
    'price.plates_one': '{{count, number}} plate × {{rate, money}}',
    'price.plates_other': '{{count, number}} plates × {{rate, money}}',
    'price.extra': 'Extra charges',
    'price.discount': 'Discount',
    'price.total': 'Total',
};
