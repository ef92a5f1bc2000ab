import { notificationAsync } from 'expo-haptics';
import { useCallback, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { Portal } from 'react-native-paper';
import { FeedbackContext } from '../components/feedback.js';
import Prompt from '../components/Prompt.js';
import Toast from '../components/Toast';
import { useLanguage } from '../i18n/useLanguage.js';
import { useSignIn } from '../store/hooks.js';

export default function FeedbackProvider({ children }) {
    const { t } = useLanguage();
    const [toastText, setToastText] = useState(null);
    const [question, setQuestion] = useState(null);
    // A question can quote the account, so it must not stay over a phone that has been locked out.
    const { ownerId } = useSignIn();
    const [askedFor, setAskedFor] = useState(ownerId);
    if (askedFor !== ownerId) {
        setAskedFor(ownerId);
        setQuestion(null);
    }
    const clearToast = useCallback(() => setToastText(null), []);
    const feedback = useMemo(() => {
        const choose = (asked) => new Promise((resolve) => setQuestion({ ...asked, resolve }));
        return {
            toast(text) {
                // A wedding hall is loud and the owner is often looking away.
                if (Platform.OS !== 'web') notificationAsync();
                setToastText(text);
            },
            choose,
            ask: async ({ confirmTitle, variant, ...asked }) =>
                !!(await choose({
                    ...asked,
                    options: confirmTitle ? [{ value: true, title: confirmTitle, variant }] : [],
                })),
        };
    }, []);

    function answer(value) {
        setQuestion(null);
        question.resolve(value);
    }

    // Dialogs and sheets are drawn at the host, and see only the providers that stand outside it.
    return (
        <FeedbackContext value={feedback}>
            <Portal.Host>
                {children}
                {question && (
                    <Prompt
                        title={question.title}
                        text={question.text}
                        onClose={() => answer(null)}
                        closeTitle={question.options.length > 0 ? null : t('common.ok')}
                        actions={question.options.map(({ value, ...button }) => ({
                            ...button,
                            onPress: () => answer(value),
                        }))}
                    />
                )}
            </Portal.Host>
            {toastText && <Toast key={toastText} text={toastText} onDone={clearToast} />}
        </FeedbackContext>
    );
}
