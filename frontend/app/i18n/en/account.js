export default {
    'account.title': 'Account',
    'account.signOut': 'Sign out',
    'account.signOutTitle': 'Sign out of this phone?',
    'account.signOutText': 'Your records stay in your account. You will need internet to sign in again.',
    'account.signOutUnsynced_one':
        '{{count, number}} change has not reached the server. It stays on this phone, and is sent when you sign in here again.',
    'account.signOutUnsynced_other':
        '{{count, number}} changes have not reached the server. They stay on this phone, and are sent when you sign in here again.',
    'account.safety': 'Password and safety',
    'account.codeTitle': 'Keep your recovery code',
    'account.codeText':
        'If you forget your password, this code opens your account. It is shown only now, so write it in your diary.',
    'account.codeMessage': 'Recovery code for my catering account ({{email}}): {{code}}',
    'account.codeKept': 'I have kept it',
    'account.changePassword': 'Change password',
    'account.changePasswordText': 'Your other phones will be signed out.',
    'account.currentPassword': 'Current password',
    'account.passwordChanged': 'Password changed',
    'account.newCode': 'New recovery code',
    'account.newCodeHint': 'If the old one is lost, or someone has seen it',
    'account.newCodeText': 'The old code will stop working.',
    'account.showCode': 'Show the code',
    'account.signOutOthers': 'Sign out other phones',
    'account.signOutOthersHint': 'If a phone is lost or sold',
    'account.signOutOthersText':
        'They will stop syncing until the password is typed on them. What is already on them stays there.',
    'account.signedOutOthers': 'Other phones are signed out',
    'account.delete': 'Delete my data',
    'account.deleteText':
        'Your account, bookings, payments and photos will be erased from the server and from this phone. This cannot be undone.',
    'account.deleteForGood': 'Delete for good',
    'account.deleted': 'Your account has been deleted',
};
