export default {
    'account.title': 'Account',
    'account.signOut': 'Sign out',
    'account.signOutTitle': 'Sign out of this phone?',
    'account.signOutText':
        'Your records leave this phone only once the server confirms that it holds them. You will need internet to sign in again.',
    'account.signOutUnsynced_one':
        '{{count, number}} change has not reached the server. It stays on this phone, and is sent when you sign in here again.',
    'account.signOutUnsynced_other':
        '{{count, number}} changes have not reached the server. They stay on this phone, and are sent when you sign in here again.',
    'account.safety': 'Password and safety',
    'account.codeTitle': 'Keep your recovery code',
    'account.codeText':
        'If you forget your password, this code opens your account. Write it in your diary: once you have kept it, it is not shown again.',
    'account.codeMessage': 'Recovery code for my catering account ({{email}}): {{code}}',
    'account.codeKept': 'I have kept it',
    'account.changePassword': 'Change password',
    'account.changePasswordText': 'Your other phones will be signed out, and you will get a new recovery code.',
    'account.currentPassword': 'Current password',
    'account.passwordChanged': 'Password changed',
    'account.newCode': 'New recovery code',
    'account.newCodeHint': 'If the old one is lost, or someone has seen it',
    'account.newCodeText': 'The old code will stop working.',
    'account.showCode': 'Show the code',
    'account.signOutOthers': 'Sign out other phones',
    'account.signOutOthersHint': 'If a phone is lost or sold',
    'account.signOutOthersText':
        'As soon as they have internet, they will show nothing until the password is typed on them.',
    'account.signedOutOthers': 'Other phones are signed out',
    'account.delete': 'Delete my data',
    'account.deleteText':
        'Your account, bookings, payments and photos will be erased from the server and from your phones. The server’s daily backups hold them for {{days, number}} more days. This cannot be undone.',
    'account.deleteForGood': 'Delete for good',
    'account.deleted': 'Your account has been deleted',
    'account.signOutCode': 'You have not yet kept your recovery code. It will not be shown again.',
    'account.lostTitle': 'This phone holds your earlier records',
    'account.lostText':
        'They belong to an account that the server has lost: {{email}}. They can all go into this account, except the photos.',
    'account.takeLost': 'Add them to this account',
    'account.tookLost': 'Your records are back',
    'account.notNow': 'Not now',
    'errors.account_is_back': 'The server has that account again. Sign out, and sign in to it.',
};
