import { useLanguage } from '../../../i18n/useLanguage.js';
import RecordFormPage from '../../../forms/RecordFormPage.js';
import { ingredientForm } from './inputs.js';

export default function IngredientPage({ route }) {
    const { t } = useLanguage();
    const id = route.params?.ingredientId;
    return (
        <RecordFormPage
            table="ingredient"
            id={id}
            {...ingredientForm(t)}
            {...(id && { title: t('table.ingredient') })}
        />
    );
}
