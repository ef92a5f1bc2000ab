import { recipeOf } from '@catering/domain/rules/requirements.js';
import { sortByText } from '@catering/domain/values/sortByText.js';
import { useNavigation } from '@react-navigation/native';
import FactRow from '../../../components/FactRow.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';

export default function RecipeSummary({ dishId }) {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const records = useRecords();
    const lines = recipeOf(records, dishId).map((line) => ({
        ...line,
        ingredient: records.stored('ingredient', line.ingredient_id),
    }));

    return (
        <Panel title={t('recipe.title')} icon="beaker">
            {lines.length === 0 && <Words tone="muted">{t('recipe.none')}</Words>}
            {sortByText(lines, (line) => format.name(line.ingredient)).map(({ id, ingredient, qty_per_100 }) => (
                <FactRow
                    key={id}
                    label={format.name(ingredient)}
                    value={format.quantity(qty_per_100, ingredient.unit)}
                />
            ))}
            <PillButton
                variant="outlined"
                icon={lines.length ? 'pencil' : 'plus'}
                title={lines.length ? t('recipe.edit') : t('recipe.add')}
                onPress={() => navigation.navigate('Recipe', { menuItemId: dishId })}
            />
        </Panel>
    );
}
