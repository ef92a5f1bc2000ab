export default {
    'forms.leaveTitle': 'Save your changes?',
    'forms.leaveText': 'What you typed here is not saved yet.',
    'forms.startOverTitle': 'Discard what you typed earlier?',
    'forms.draftOutdated': 'Some of what you typed earlier has been changed or deleted since. The latest is shown.',
    'forms.saveAndAnother': 'Save and add another',
    'forms.namesakeTitle': 'This name is already here',
    'forms.namesakePutAway': '{{about}}. It is put away for now, and can be brought back from its own page.',
    'forms.keepBoth': 'Keep both',
    'forms.useExisting': 'Use that one',
};
