export default [
    { name: 'Welcome', path: 'welcome', load: () => require('./WelcomePage.js').default },
    { name: 'SignIn', path: 'sign-in', load: () => require('./SignInPage.js').default },
    { name: 'SignUp', path: 'sign-up', load: () => require('./SignUpPage.js').default },
    { name: 'Recover', path: 'forgot-password', load: () => require('./RecoverPage.js').default },
];
