export default {
    'forms.leaveTitle': 'बदल सेव्ह करायचे?',
    'forms.leaveText': 'इथे भरलेली माहिती अजून सेव्ह झालेली नाही.',
    'forms.startOverTitle': 'आधी भरलेली माहिती सोडून द्यायची?',
    'forms.draftOutdated': 'तुम्ही आधी भरलेल्यापैकी काही माहिती नंतर बदलली किंवा हटवली गेली. आता नवी माहिती दिसत आहे.',
    'forms.saveAndAnother': 'सेव्ह करून आणखी जोडा',
    'forms.namesakeTitle': 'हे नाव आधीच आहे',
    'forms.namesakePutAway': '{{about}}. ही नोंद सध्या बाजूला ठेवली आहे. तिच्या पानावरून ती परत आणता येते.',
    'forms.keepBoth': 'दोन्ही ठेवा',
    'forms.useExisting': 'आधीचे वापरा',
};
