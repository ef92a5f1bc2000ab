export default {
    'home.title': 'Home',
    'home.nextEvents': 'Next events',
    'home.noNextEvents': 'Nothing is coming up. Add a booking when a customer calls.',
    'home.firstSteps': 'Start here',
    'home.step.business': 'Name your business',
    'home.stepHint.business': 'It heads your quotations and receipts.',
    'home.step.menu': 'Put in your dishes',
    'home.stepHint.menu': 'With their prices, a total takes seconds.',
    'home.step.booking': 'Take your first order',
    'home.stepHint.booking': 'You can add the customer and the dishes as you go.',
};
