import { NavigationRouteContext, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useContext } from 'react';
import { useFormState } from 'react-hook-form';
import { useFeedback } from '../components/feedback.js';
import Prompt from '../components/Prompt.js';
import { useLanguage } from '../i18n/useLanguage.js';
import FormFault from './FormFault.js';

/** A form of a few fields in a dialog. The form's `onSave` closes it. */
export default function FormPrompt({
    form, // from useTypedForm
    title,
    text = null,
    saveTitle = null, // "Save" unless given
    variant = 'filled', // of the save button
    onClose,
    children,
}) {
    const { t } = useLanguage();
    const { ask } = useFeedback();
    const { isDirty } = useFormState({ control: form.control });
    const isOnScreen = !!useContext(NavigationRouteContext);

    // A stray tap beside the dialog must not throw typing away.
    async function dismiss() {
        const question = {
            title: t('common.discardTitle'),
            text: t('common.discardText'),
            confirmTitle: t('common.discard'),
        };
        if (!isDirty || (await ask({ ...question, variant: 'danger' }))) onClose();
    }

    return (
        <>
            {isOnScreen && isDirty && <BackDismisses form={form} onDismiss={dismiss} />}
            <Prompt
                title={title}
                text={text}
                onClose={dismiss}
                actions={[{ title: saveTitle ?? t('common.save'), variant, onPress: form.submit }]}
            >
                {children}
                <FormFault form={form} />
            </Prompt>
        </>
    );
}

// A browser's Back would take the screen, and the typing with it. It acts on the dialog, as Android's does.
function BackDismisses({ form, onDismiss }) {
    const navigation = useNavigation();
    usePreventRemove(true, ({ data }) => (form.work.isSaving() ? navigation.dispatch(data.action) : onDismiss()));
    return null;
}
