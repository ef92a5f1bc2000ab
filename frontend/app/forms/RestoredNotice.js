import { useFeedback } from '../components/feedback.js';
import Notice from '../components/Notice.js';
import PillButton from '../components/PillButton.js';
import { useLanguage } from '../i18n/useLanguage.js';

/** Says that a form opened on its draft, and whether some of that gave way to later changes. */
export default function RestoredNotice({ form }) {
    const { t } = useLanguage();
    const { ask } = useFeedback();

    async function startOver() {
        const question = { title: t('forms.startOverTitle'), text: t('common.discardText'), variant: 'danger' };
        if (await ask({ ...question, confirmTitle: t('common.discard') })) form.startOver();
    }

    return (
        <>
            {form.isRestored && (
                <Notice icon="history" text={t('common.draftRestored')}>
                    <PillButton
                        compact
                        variant="outlined"
                        title={t('common.startOver')}
                        onPress={startOver}
                        className="self-start"
                    />
                </Notice>
            )}
            {form.isOutdated && <Notice tone="warning" text={t('forms.draftOutdated')} />}
        </>
    );
}
