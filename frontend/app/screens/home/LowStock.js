import { godownOf } from '@catering/domain/rules/stock.js';
import { sortByText } from '@catering/domain/values/sortByText.js';
import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow.js';
import Panel from '../../components/Panel.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useRecords } from '../../store/hooks.js';

const SHOWN = 3;

export default function LowStock() {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const low = sortByText(
        godownOf(useRecords()).filter(({ isLow }) => isLow),
        (shelf) => format.name(shelf.ingredient),
    );
    if (low.length === 0) return null;

    return (
        <Panel flush title={t('godown.low')} icon="alert">
            {low.slice(0, SHOWN).map(({ ingredient, qty }) => (
                <ListRow
                    key={ingredient.id}
                    title={format.name(ingredient)}
                    value={format.quantity(qty, ingredient.unit)}
                    valueTone="danger"
                    onPress={() => navigation.navigate('Shelf', { ingredientId: ingredient.id })}
                />
            ))}
            {low.length > SHOWN && (
                <ListRow
                    title={t('home.moreLow', { count: low.length - SHOWN })}
                    onPress={() => navigation.navigate('Godown')}
                />
            )}
        </Panel>
    );
}
