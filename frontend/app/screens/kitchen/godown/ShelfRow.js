import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../components/ListRow.js';
import Tag from '../../../components/Tag.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

export default function ShelfRow({
    shelf: { ingredient, qty, reorderLevel, isLow }, // from shelfOf
}) {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    return (
        <ListRow
            title={format.name(ingredient)}
            detail={
                reorderLevel > 0 && t('godown.reorderAt', { quantity: format.quantity(reorderLevel, ingredient.unit) })
            }
            value={format.quantity(qty, ingredient.unit)}
            valueTone={isLow ? 'danger' : 'ink'}
            onPress={() => navigation.navigate('Shelf', { ingredientId: ingredient.id })}
        >
            {isLow && <Tag tone="danger" icon="alert" title={t('godown.low')} />}
        </ListRow>
    );
}
