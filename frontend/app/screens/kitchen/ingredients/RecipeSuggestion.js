import { inOwnIngredients, recipeRequest } from '@catering/domain/rules/proposals.js';
import { useWatch } from 'react-hook-form';
import { useFeedback } from '../../../components/feedback.js';
import Notice from '../../../components/Notice.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import { typedLine } from './typedLines.js';
import JobStatus from '../ai/JobStatus.js';
import useAiJob from '../ai/useAiJob.js';

/** Fills the recipe form with a suggestion, which the owner then edits and saves. */
export default function RecipeSuggestion({ form, dish }) {
    const { t, format } = useLanguage();
    const { ask } = useFeedback();
    const records = useRecords();
    const source = useWatch({ control: form.control, name: 'source' });

    const job = useAiJob(async ({ lines, estimate, based_on, based_on_mr }) => {
        const question = { title: t('ai.replaceTitle'), text: t('ai.replaceText'), confirmTitle: t('ai.replace') };
        if (form.getValues('lines').length > 0 && !(await ask(question))) return;
        form.setValue('source', { estimate, name_en: based_on, name_mr: based_on_mr });
        form.setValue('lines', inOwnIngredients(records, lines).map(typedLine));
    });
    const suggest = () => job.start(() => ({ kind: 'ingredients', payload: recipeRequest(dish) }));
    const name = format.name(source);

    return (
        <>
            {!job.isRunning && (
                <PillButton variant="outlined" icon="sparkle-fill" title={t('ai.suggestRecipe')} onPress={suggest} />
            )}
            <JobStatus job={job} text={t('ai.thinking')} />
            {source && (
                <Notice
                    tone={source.estimate ? 'warning' : 'info'}
                    text={source.estimate ? t('ai.estimateFrom', { name }) : t('ai.suggestionFrom', { name })}
                />
            )}
        </>
    );
}
