export default {
    'account.title': 'Account',
    'account.signOut': 'Sign out',
    'account.signOutTitle': 'Sign out of this phone?',
    'account.signOutText': 'Your records stay in your account. You will need internet to sign in again.',
    'account.signOutUnsynced_one':
        '{{count, number}} change has not reached the server. It stays on this phone, and is sent when you sign in here again.',
    'account.signOutUnsynced_other':
        '{{count, number}} changes have not reached the server. They stay on this phone, and are sent when you sign in here again.',
};
