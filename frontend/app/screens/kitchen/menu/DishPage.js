import { useLanguage } from '../../../i18n/useLanguage.js';
import RecipeSummary from '../ingredients/RecipeSummary.js';
import PhotoField from '../../../parts/PhotoField.js';
import RecordFormPage from '../../../forms/RecordFormPage.js';
import { dishInputs } from './inputs.js';

export default function DishPage({ route }) {
    const { t } = useLanguage();
    const id = route.params?.menuItemId;
    return (
        <RecordFormPage
            table="menu_item"
            id={id}
            title={id ? t('table.menu_item') : t('menu.addDish')}
            inputs={[...dishInputs(t), { name: 'photo_key', label: t('photos.dish'), as: PhotoField }]}
            anotherKeeps={['category_id', 'veg']}
            renderMore={() => id && <RecipeSummary dishId={id} />}
        />
    );
}
