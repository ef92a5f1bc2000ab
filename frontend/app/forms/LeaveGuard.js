import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useFeedback } from '../components/feedback.js';
import { useLanguage } from '../i18n/useLanguage.js';

/** Asks to save or discard when a changed form is left, by any kind of Back. */
export default function LeaveGuard({ form }) {
    const { t } = useLanguage();
    const { choose } = useFeedback();
    const navigation = useNavigation();
    const isChanged = useWatch({ control: form.control, compute: form.hasEdits });

    usePreventRemove(isChanged, async ({ data: { action } }) => {
        if (form.work.isSaving()) return navigation.dispatch(action);
        const choice = await choose({
            title: t('forms.leaveTitle'),
            text: t('forms.leaveText'),
            options: [
                { value: 'discard', title: t('common.discard'), variant: 'danger' },
                { value: 'save', title: t('common.save') },
            ],
        });
        if (choice === 'save') await form.submit();
        if (choice !== 'discard') return undefined;
        await form.forgetDraft();
        return navigation.dispatch(action);
    });
    return null;
}
