export default {
    'ingredients.title': 'साहित्य',
    'ingredients.add': 'नवीन साहित्य',
    'ingredients.unit': 'माप',
    'ingredients.vendor': 'नेहमीचा व्यापारी',
    'ingredients.none': 'अजून साहित्य भरलेले नाही',
    'ingredients.noneHint': 'तांदूळ, तेल असे सामान भरा. पदार्थांचे प्रमाण आणि गोडाऊन या दोन्हींसाठी ते लागते.',
    'recipe.title': '100 ताटांचे प्रमाण',
    'recipe.none': 'प्रमाण भरले की किराणा यादी आपोआप तयार होते.',
    'recipe.add': 'प्रमाण भरा',
    'recipe.edit': 'प्रमाण बदला',
    'recipe.choose': 'साहित्य निवडा',
    'recipe.newIngredient': 'हे साहित्य नव्याने जोडले जाईल',
    'errors.check_quantities': 'वर खूण केलेले प्रमाण तपासा.',
    'errors.quantity_needed': 'शून्यापेक्षा जास्त प्रमाण लिहा.',
    'errors.unit_in_use':
        'हे माप एखाद्या पदार्थाच्या प्रमाणात किंवा गोडाऊनच्या नोंदीत वापरले आहे, म्हणून बदलता येणार नाही. हवे तर नवीन साहित्य जोडा.',
    'recipe.otherUnit': 'सुचवलेले प्रमाण {{amount}} आहे, पण तुमचे माप {{unit}} आहे. त्या मापात प्रमाण भरा.',
    'errors.kept_in_other_unit':
        'हे साहित्य आता तुमच्याकडे वेगळ्या मापात आहे: {{ingredient, name}}. इथली ओळ काढा आणि तुमचे साहित्य निवडा.',
};
