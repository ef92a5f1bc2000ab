import { useFeedback } from '../components/feedback.js';
import { useLanguage } from '../i18n/useLanguage.js';

// The phone's own sheets and dialler show themselves; these outcomes would otherwise go unseen.
const SAID_ALOUD = ['copied', 'downloaded', 'ready'];

/** `handOver(() => shareText(text))` runs a sharing or printing service, and tells the owner how it went. */
export default function useHandOver() {
    const { t } = useLanguage();
    const { toast, ask } = useFeedback();

    return async (send) => {
        try {
            const outcome = await send();
            if (SAID_ALOUD.includes(outcome)) toast(t(`common.handedOver.${outcome}`));
        } catch {
            await ask({ title: t('common.notDone'), text: t('common.notHandedOver') });
        }
    };
}
