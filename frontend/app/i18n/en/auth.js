export default {
    'auth.tagline': 'Bookings, menu and accounts, even without internet',
    'auth.signIn': 'Sign in',
    'auth.signUp': 'Sign up',
    'auth.signInTitle': 'Welcome back',
    'auth.signUpTitle': 'New account',
    'auth.toSignUp': 'New here? Create an account',
    'auth.toSignIn': 'I already have an account',
    'auth.email': 'Email',
    'auth.password': 'Password',
    'auth.passwordHint': 'At least {{min, number}} characters.',
};
