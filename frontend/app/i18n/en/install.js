export default {
    'install.title': 'Keep this app on your phone',
    'install.button': 'It then opens from its own icon, even with no network.',
    'install.steps':
        'Tap Share in the browser, then “Add to Home Screen”. Open it from there and sign in once more. It then works with no network.',
    'install.add': 'Add to home screen',
    'install.decline': 'No, thanks',
};
