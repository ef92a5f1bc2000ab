export default {
    'settings.title': 'सेटिंग्ज',
    'settings.business': 'व्यवसायाची माहिती',
    'settings.addBusiness': 'तुमच्या व्यवसायाचे नाव भरा',
    'settings.businessHint': 'कोटेशन आणि पावतीवर छापली जाते',
    'settings.look': 'भाषा आणि रंग',
    'settings.theme': 'थीम',
    'settings.digits': 'आकडे',
    'settings.currency': 'रुपयाचे चिन्ह',
    'settings.data': 'तुमच्या नोंदी',
};
