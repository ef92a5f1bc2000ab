export default {
    'business.name': 'व्यवसायाचे नाव',
    'business.phone': 'मोबाईल नंबर',
    'business.address': 'पत्ता',
    'business.both.en': 'नाव आणि पत्ता इंग्रजीत',
    'business.both.mr': 'नाव आणि पत्ता मराठीत',
    'business.address.en': 'इंग्रजी पत्ता',
    'business.address.mr': 'मराठी पत्ता',

    'business.terms.en': 'इंग्रजी अटी',
    'business.terms.mr': 'मराठी अटी',
    'business.termsHint': 'एखादी अट बदलल्यास ती दोन्ही भाषांत बदला.',
    'business.useUsualTerms': 'नेहमीच्या अटी घ्या',
    'business.usualTerms':
        'बुकिंग पक्के करताना निम्मी रक्कम आणि उरलेली रक्कम कार्यक्रमाच्या दिवशी द्यावी.\n' +
        'अंतिम संख्या कार्यक्रमाच्या 3 दिवस आधी कळवावी.\n' +
        'ठरलेली किंवा प्रत्यक्ष झालेली, यांपैकी जास्त असतील तेवढ्या ताटांचे बिल होईल.\n' +
        'पाणी, वीज आणि स्वयंपाकाच्या जागेची सोय ग्राहकाने करावी.\n' +
        'शेवटच्या 7 दिवसांत बुकिंग रद्द केल्यास आगाऊ रक्कम परत मिळणार नाही.',

    'business.codes': 'UPI, अन्न परवाना आणि जीएसटी',
    'business.upi': 'UPI आयडी',
    'business.upiHint': 'हा क्यूआर कोडसह छापला जातो. तो तुमचाच आहे ना, हे एकदा स्कॅन करून पाहा.',
    'business.fssai': 'अन्न परवाना क्रमांक (एफएसएसएआय)',
    'business.fssaiHint': 'खाद्य व्यवसायाने हा पावतीवर छापणे आवश्यक आहे.',
    'business.gstinHint': 'जीएसटी घेत नसाल तर रिकामे ठेवा.',
    'business.usualTax': 'नवीन बुकिंगवर जीएसटी',
    'business.tax.none': 'जीएसटी नाही',
    'business.tax.extra': 'वेगळा',
    'business.tax.included': 'दरात धरलेला',
    'business.taxRate': 'जीएसटीचा दर',

    'business.look': 'लोगो आणि कोटेशन',
    'business.logo': 'लोगो',
    'business.chooseLogo': 'लोगो निवडा',
    'business.removeLogo': 'लोगो काढा',
    'business.quotationDays': 'कोटेशन किती दिवस लागू राहील',

    'errors.invalid_gstin': 'जीएसटी क्रमांकात 15 अक्षरे आणि अंक असतात. सुरुवातीचे 2 अंक राज्याचे असतात.',
    'errors.mistyped_gstin': 'या जीएसटी क्रमांकात एखादे अक्षर किंवा अंक चुकला आहे. प्रमाणपत्रावर पाहून तपासा.',
    'errors.invalid_fssai': 'अन्न परवाना क्रमांक 14 अंकी असतो.',
    'errors.invalid_upi_id': 'UPI आयडीमध्ये @ चिन्ह असते आणि त्यापुढे बँकेचे नाव. तो तुमच्या UPI ॲपमधून कॉपी करा.',
};
