import { kiranaRequest, whatIsAsked } from '@catering/domain/rules/proposals.js';
import { pick } from '@catering/domain/values/collections.js';
import { useRef } from 'react';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import JobStatus from '../ai/JobStatus.js';
import useAiJob from '../ai/useAiJob.js';

const BASIS = ['name_en', 'name_mr', 'based_on', 'based_on_mr'];

export default function AskForSuggestion({
    kirana, // from kiranaOf
    onAnswer, // given `{ asked, dishes, unknown, lines, changes }`
}) {
    const { t } = useLanguage();
    const asked = useRef(null);
    const job = useAiJob(({ dishes, unknown, lines }) =>
        onAnswer({
            asked: asked.current,
            dishes: dishes.map((dish) => pick(dish, BASIS)),
            unknown,
            lines,
            changes: {},
        }),
    );

    function ask() {
        asked.current = whatIsAsked(kirana);
        job.start(() => ({ kind: 'kirana', payload: kiranaRequest(kirana) }));
    }

    return (
        <>
            {!job.isRunning && (
                <PillButton variant="outlined" icon="sparkle-fill" title={t('ai.suggestKirana')} onPress={ask} />
            )}
            <JobStatus job={job} text={t('ai.thinking')} />
        </>
    );
}
