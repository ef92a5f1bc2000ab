export default {
    'errors.customer_name_needed': 'ग्राहकाचे नाव लिहा.',
    'errors.customer_phone_needed': 'ग्राहकाचा 10 अंकी नंबर लिहा.',
    'errors.phone_taken': 'हा नंबर आधीच या ग्राहकाकडे नोंदवला आहे: {{name}}.',
    'errors.menu_needed': 'पॅकेज किंवा किमान एक पदार्थ निवडा.',
    'errors.date_in_past': 'ही तारीख होऊन गेली आहे. आजची किंवा पुढची तारीख निवडा.',
    'errors.completed_needs_past_date': 'पूर्ण झालेल्या कार्यक्रमाची तारीख आजच्या आधीची हवी.',
    'errors.discount_too_large': 'सूट जेवणाच्या रकमेपेक्षा ({{subtotal, money}}) जास्त असू शकत नाही.',
    'errors.total_too_large': 'एकूण रक्कम {{max, money}} पेक्षा जास्त होते. दर आणि पाहुण्यांची संख्या तपासा.',
};
