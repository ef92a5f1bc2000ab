export default {
    'expenses.title': 'खर्च',
    'expenses.add': 'खर्च नोंदवा',
    'expenses.none': 'इथे एकही खर्च नाही',
    'expenses.noneHint': 'गॅस, वाहतूक, भाडे असे खर्च इथे नोंदवा. व्यापाऱ्याचे बिल त्याच्या खात्यात नोंदवा.',
    'expenses.categories': 'खर्चाचे प्रकार',
    'expenses.categoryHint': 'उदा. गॅस, वाहतूक, भाडे.',
    'expenses.bookingHint': 'एकाच कार्यक्रमासाठी असेल तर त्याच्या नफ्यातून वजा होईल.',
    'expenses.isWage': 'मजुरी त्या बुकिंगमधल्या कामगारांच्या यादीत बदलता येते',
    'expenses.toBooking': 'बुकिंग उघडा',
};
