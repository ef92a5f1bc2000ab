export default {
    'account.title': 'खाते',
    'account.signOut': 'साइन आउट करा',
    'account.signOutTitle': 'या फोनवरून साइन आउट करायचे?',
    'account.signOutText': 'तुमच्या नोंदी खात्यात राहतील. पुन्हा साइन इन करायला इंटरनेट लागेल.',
    'account.signOutUnsynced_one':
        '{{count, number}} बदल अजून सिंक झालेला नाही. तो याच फोनवर राहील, आणि तुम्ही इथे पुन्हा साइन इन केल्यावर पाठवला जाईल.',
    'account.signOutUnsynced_other':
        '{{count, number}} बदल अजून सिंक झालेले नाहीत. ते याच फोनवर राहतील, आणि तुम्ही इथे पुन्हा साइन इन केल्यावर पाठवले जातील.',
};
