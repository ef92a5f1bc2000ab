import { View } from 'react-native';
import Notice from '../../../components/Notice.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

// Asking again would give the same answer.
const FINAL = ['unknown_dish', 'marked_veg', 'ai_limit_reached'];

export default function JobStatus({
    job: { isRunning, progress, fault, retry }, // from useAiJob
    text, // what is being done
}) {
    const { t, errorText } = useLanguage();

    if (fault) {
        return (
            <Notice tone="danger" title={t('ai.failed')} text={errorText(fault)}>
                {!FINAL.includes(fault.code) && (
                    <PillButton
                        compact
                        icon="sync"
                        title={t('common.tryAgain')}
                        onPress={retry}
                        className="self-start"
                    />
                )}
            </Notice>
        );
    }
    if (!isRunning) return null;
    const percent = Math.max(5, Math.round(progress * 100));
    return (
        <Notice icon="hourglass" text={text}>
            <View
                role="progressbar"
                aria-label={text}
                aria-valuenow={percent}
                className="h-2 overflow-hidden rounded-full bg-surface"
            >
                <View className="h-2 bg-brand" style={{ width: `${percent}%` }} />
            </View>
        </Notice>
    );
}
