export default {
    'more.title': 'More',
    'more.group.money': 'Money and people',
    'more.group.kitchen': 'Kitchen',
    'more.link.Dues': 'To collect',
    'more.link.Customers': 'Customers',
    'more.link.Expenses': 'Expenses',
    'more.link.Vendors': 'Vendors',
    'more.link.Reports': 'Reports',
    'more.link.Kirana': 'Kirana list',
    'more.link.Godown': 'Godown',
    'more.link.Ingredients': 'Ingredients',
    'more.link.StaffList': 'Staff',
};
