import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import MissingPage from '../../../pages/MissingPage.js';
import RecordForm from '../../../forms/RecordForm.js';
import { newCategoryForm } from './inputs.js';

export default function ExpenseCategoryPage({ route }) {
    const { t, format } = useLanguage();
    const id = route.params?.expenseCategoryId;
    const category = useRecords().get('expense_category', id);
    if (id && !category) return <MissingPage />;
    // The name as it is shown, which for the wages category is not the stored one.
    const editing = category && {
        title: t('table.expense_category'),
        record: { ...category, name: format.name(category) },
    };
    return <RecordForm key={id} table="expense_category" {...newCategoryForm(t)} {...editing} />;
}
