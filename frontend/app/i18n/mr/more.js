export default {
    'more.title': 'आणखी',
    'more.group.money': 'पैसे आणि हिशोब',
    'more.group.kitchen': 'स्वयंपाकाची तयारी',
    'more.link.Dues': 'येणे बाकी',
    'more.link.Customers': 'ग्राहक',
    'more.link.Expenses': 'खर्च',
    'more.link.Vendors': 'व्यापारी',
    'more.link.Reports': 'अहवाल',
    'more.link.Kirana': 'किराणा यादी',
    'more.link.Godown': 'गोडाऊन',
    'more.link.Ingredients': 'साहित्य',
    'more.link.StaffList': 'कामगार',
};
