import { useCallback, useMemo, useState } from 'react';
import { FeedbackContext } from '../components/feedback.js';
import Prompt from '../components/Prompt.js';
import Toast from '../components/Toast';
import { useLanguage } from '../i18n/useLanguage.js';

export default function FeedbackProvider({ children }) {
    const { t } = useLanguage();
    const [toastText, setToastText] = useState(null);
    const [question, setQuestion] = useState(null);
    const clearToast = useCallback(() => setToastText(null), []);
    const feedback = useMemo(
        () => ({
            toast: setToastText,
            ask: (asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })),
        }),
        [],
    );

    function answer(agreed) {
        setQuestion(null);
        question.resolve(agreed);
    }

    return (
        <FeedbackContext value={feedback}>
            {children}
            {question && (
                <Prompt
                    title={question.title}
                    text={question.text}
                    onClose={() => answer(false)}
                    closeTitle={question.confirmTitle ? null : t('common.ok')}
                    actions={
                        question.confirmTitle && [
                            { title: question.confirmTitle, variant: question.variant, onPress: () => answer(true) },
                        ]
                    }
                />
            )}
            {toastText && <Toast key={toastText} text={toastText} onDone={clearToast} />}
        </FeedbackContext>
    );
}
