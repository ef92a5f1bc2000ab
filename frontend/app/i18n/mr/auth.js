export default {
    'auth.tagline': 'बुकिंग, मेनू आणि हिशोब, इंटरनेट नसतानाही',
    'auth.signIn': 'साइन इन करा',
    'auth.signUp': 'नवीन खाते उघडा',
    'auth.signInTitle': 'नमस्कार!',
    'auth.signUpTitle': 'नवीन खाते',
    'auth.toSignUp': 'नवीन आहात? खाते उघडा',
    'auth.toSignIn': 'माझे खाते आधीच आहे',
    'auth.email': 'ईमेल',
    'auth.password': 'पासवर्ड',
    'auth.passwordHint': 'कमीत कमी {{min, number}} अक्षरे.',
};
