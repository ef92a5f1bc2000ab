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
    'errors.invalid_email': 'This does not look like an email address. Check it.',
    'errors.password_too_short': 'This password is too short. Make it longer.',
    'errors.password_too_long': 'This password is too long. Shorten it.',
    'errors.needs_internet': 'This needs internet. Check your connection and try again.',
    'errors.insecure_server': 'This app was set up with a server address that is not secure. Ask whoever installed it.',
    'errors.signed_out': 'You are signed out. Sign in again.',
    'auth.forgot': 'Forgot password?',
    'auth.recoveryCode': 'Recovery code',
    'auth.recoveryCodeHint':
        'You were shown it when you made the account. If it is lost, whoever runs your server can give you a new one.',
    'auth.newPassword': 'New password',
    'auth.setPassword': 'Set new password',
    'errors.session_expired': 'This phone has been signed out. Sign in again, then try once more.',
    'auth.lockedOut':
        'This phone was signed out of {{email}}. Sign in to open your records. Changes that were waiting are kept.',
    'auth.lost':
        'The server no longer has the account {{email}}, but this phone still holds its records. Ask whoever runs your server to restore it. If they cannot, make a new account and give it the records.',
    'auth.makeNew': 'Make a new account',
    'auth.unconfirmed':
        'The records of {{email}} stay hidden on this phone until the server confirms that it holds them all. Signing in again sends it any that it lacks.',
    'auth.wasDeleted': 'The account was deleted, so its records have been erased from this phone too.',
};
