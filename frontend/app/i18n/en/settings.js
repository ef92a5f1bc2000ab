export default {
    'settings.title': 'Settings',
    'settings.business': 'Business details',
    'settings.addBusiness': "Add your business's name",
    'settings.businessHint': 'Printed on quotations and receipts',
    'settings.look': 'Language and look',
    'settings.theme': 'Theme',
    'settings.digits': 'Digits',
    'settings.currency': 'Rupee sign',
    'settings.data': 'Your records',
};
