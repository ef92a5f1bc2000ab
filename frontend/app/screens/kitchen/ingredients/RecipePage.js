import { recipeOf } from '@catering/domain/rules/requirements.js';
import { sortByText } from '@catering/domain/values/sortByText.js';
import { useDispatch } from 'react-redux';
import { saveRecipe } from '../../../commands/recipes.js';
import { useFeedback } from '../../../components/feedback.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import RecipeSuggestion from './RecipeSuggestion.js';
import FormField from '../../../forms/FormField.js';
import FormPage from '../../../forms/FormPage.js';
import MissingPage from '../../../pages/MissingPage.js';
import useGoBack from '../../../pages/useGoBack.js';
import useTypedForm from '../../../forms/useTypedForm.js';
import RecipeLines from './RecipeLines.js';
import { readLine, typedLine } from './typedLines.js';

export default function RecipePage({ route }) {
    const dish = useRecords().get('menu_item', route.params.menuItemId);
    return dish ? <RecipeForm key={dish.id} dish={dish} /> : <MissingPage />;
}

function RecipeForm({ dish }) {
    const { t, format } = useLanguage();
    const { toast } = useFeedback();
    const dispatch = useDispatch();
    const goBack = useGoBack();
    const records = useRecords();
    const saved = sortByText(recipeOf(records, dish.id), (line) =>
        format.name(records.stored('ingredient', line.ingredient_id)),
    );
    const form = useTypedForm({
        fields: {},
        extras: { lines: saved.map(typedLine), source: null },
        draftKey: `recipe/${dish.id}`,
        check: ({ lines }) =>
            lines.some((line) => readLine(line).error) ? { lines: { code: 'check_quantities' } } : {},
        async onSave({ lines }) {
            await dispatch(saveRecipe({ dishId: dish.id, lines: lines.map(readLine) }));
            toast(t('common.saved'));
            goBack();
        },
    });

    return (
        <FormPage form={form} title={format.name(dish)}>
            <RecipeSuggestion form={form} dish={dish} />
            <FormField form={form} name="lines" as={RecipeLines} />
        </FormPage>
    );
}
