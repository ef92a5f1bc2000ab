import { kiranaRequest } from '@catering/domain/rules/suggestions.js';
import { sortByText } from '@catering/domain/values/sortByText.js';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import ListRow from '../../../components/ListRow.js';
import Notice from '../../../components/Notice.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import Words from '../../../components/Words.js';
import { kiranaPaper } from '../../../documents/kirana.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { shareText } from '../../../services/sharing';
import { useRecords } from '../../../store/hooks.js';
import useHandOver from '../../../pages/useHandOver.js';
import JobStatus from '../ai/JobStatus.js';
import useAiJob from '../ai/useAiJob.js';

/** Estimates and shop-sized amounts beside the exact figures, which they never change. */
export default function KiranaSuggestions({
    kirana, // from kiranaOf
    days, // which days it is for, in words
}) {
    const kit = useLanguage();
    const { t, format } = kit;
    const records = useRecords();
    const handOver = useHandOver();
    const [answer, setAnswer] = useState(null);
    const payload = useMemo(() => kiranaRequest(records, kirana), [records, kirana]);
    const job = useAiJob((result) => setAnswer({ ...result, asked: JSON.stringify(payload) }));

    // An answer for other dates, or from before a purchase, would mislead.
    if (answer?.asked !== JSON.stringify(payload)) {
        return (
            <>
                {!job.isRunning && (
                    <PillButton
                        variant="outlined"
                        icon="sparkle-fill"
                        title={t('ai.suggestKirana')}
                        onPress={() => job.start(() => ({ kind: 'kirana', payload }))}
                    />
                )}
                <JobStatus job={job} text={t('ai.thinking')} />
            </>
        );
    }

    const lines = sortByText(
        answer.lines.filter(({ buy }) => buy > 0),
        format.name,
    );
    const toBuy = lines.map((line) => ({
        ingredient: records.get('ingredient', line.id) ?? line,
        shortfall: line.buy,
    }));
    const missing = answer.unknown.map((dish) => ({ dish }));
    const share = () =>
        handOver(() =>
            shareText(kiranaPaper({ records, kit }, { title: t('ai.suggestedList'), days, toBuy, missing }).text),
        );
    const basisOf = (dish) =>
        t('ai.dishEstimate', {
            name: format.name(dish),
            from: format.name({ name_en: dish.based_on, name_mr: dish.based_on_mr }),
        });

    function detailOf({ qty, estimated, unit }) {
        const figures = { exact: format.quantity(qty, unit), estimated: format.quantity(estimated, unit) };
        return estimated > 0 ? t('ai.exactAndEstimated', figures) : t('ai.exact', figures);
    }

    return (
        <Panel flush title={t('ai.suggestedList')} icon="sparkle-fill">
            <View className="gap-3 p-4">
                <Words>{t('ai.kiranaHint')}</Words>
                {answer.dishes.length > 0 && <Notice tone="info" text={answer.dishes.map(basisOf).join('\n')} />}
                {missing.length > 0 && (
                    <Notice
                        tone="warning"
                        text={t('ai.noEstimate', { names: format.list(answer.unknown.map(format.name)) })}
                    />
                )}
            </View>
            {lines.map((line) => (
                <ListRow
                    key={line.id ?? line.name_en}
                    title={format.name(line)}
                    detail={detailOf(line)}
                    value={format.quantity(line.buy, line.unit)}
                    valueDetail={t('ai.suggested')}
                />
            ))}
            {lines.length > 0 && (
                <View className="p-4">
                    <PillButton
                        compact
                        variant="outlined"
                        icon="share-android"
                        title={t('ai.shareSuggested')}
                        onPress={share}
                    />
                </View>
            )}
        </Panel>
    );
}
