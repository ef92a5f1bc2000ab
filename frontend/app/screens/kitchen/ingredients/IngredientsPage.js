import ListRow from '../../../components/ListRow.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import ListPage from '../../../pages/ListPage.js';
import { nameTexts } from '../../../pages/names.js';
import useByName from '../../../pages/useByName.js';

export default function IngredientsPage({ navigation }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    return (
        <ListPage
            title={t('ingredients.title')}
            rows={useByName('ingredient')}
            search={{ textsOf: nameTexts }}
            empty={{ icon: 'beaker', title: t('ingredients.none'), hint: t('ingredients.noneHint') }}
            add={{ title: t('ingredients.add'), onPress: () => navigation.navigate('NewIngredient') }}
            renderRow={(ingredient) => (
                <ListRow
                    title={format.name(ingredient)}
                    detail={records.get('vendor', ingredient.default_vendor_id)?.name}
                    value={format.unit(ingredient.unit)}
                    valueTone="muted"
                    onPress={() => navigation.navigate('Ingredient', { ingredientId: ingredient.id })}
                />
            )}
        />
    );
}
