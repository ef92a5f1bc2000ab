import { useLanguage } from '../../../i18n/useLanguage.js';
import RecordFormPage from '../../../forms/RecordFormPage.js';
import { categoryForm } from './inputs.js';

export default function CategoryPage({ route }) {
    const { t } = useLanguage();
    const id = route.params?.categoryId;
    return <RecordFormPage table="category" id={id} {...categoryForm(t)} {...(id && { title: t('table.category') })} />;
}
