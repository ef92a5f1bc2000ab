export default {
    'home.title': 'मुख्य पान',
    'home.nextEvents': 'येणारे कार्यक्रम',
    'home.noNextEvents': 'सध्या पुढचा कार्यक्रम नाही. ग्राहकाचा फोन आला की नवीन बुकिंग नोंदवा.',
    'home.firstSteps': 'इथून सुरुवात करा',
    'home.step.business': 'व्यवसायाचे नाव लिहा',
    'home.stepHint.business': 'ते तुमच्या कोटेशनवर आणि पावतीवर छापले जाते.',
    'home.step.menu': 'तुमचे पदार्थ जोडा',
    'home.stepHint.menu': 'दर भरलेले असले की एकूण रक्कम लगेच कळते.',
    'home.step.booking': 'पहिली ऑर्डर घ्या',
    'home.stepHint.booking': 'ग्राहक आणि पदार्थ तिथेच जोडता येतात.',
};
