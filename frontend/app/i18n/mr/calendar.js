export default {
    'calendar.title': 'कॅलेंडर',
    'calendar.events_one': '{{count, number}} कार्यक्रम',
    'calendar.events_other': '{{count, number}} कार्यक्रम',
    'calendar.bookDay': 'या दिवशी बुकिंग घ्या',
    'calendar.addPastEvent': 'झालेला कार्यक्रम नोंदवा',
    'calendar.wholeMonth': 'संपूर्ण महिना',
    'calendar.freeDay': 'हा दिवस मोकळा आहे',
    'calendar.nothingThatDay': 'या दिवशी कार्यक्रम नव्हता',
    'calendar.freeMonth': 'या महिन्यात एकही कार्यक्रम नाही',
    'calendar.freeMonthHint': 'बुकिंग घेण्यासाठी तारीख निवडा.',
    'calendar.noneWithStatus': 'या स्थितीतला कार्यक्रम नाही',
    'calendar.noneWithStatusHint': 'बाकीचे कार्यक्रम पाहण्यासाठी “सर्व” निवडा.',
};
