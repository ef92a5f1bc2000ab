import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

export default function MissingRecipes({
    missing, // from requirementOf
}) {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    if (missing.length === 0) return null;
    return (
        <Panel title={t('kirana.recipeMissing')} icon="alert" flush>
            {missing.map(({ dish, plates }) => (
                <ListRow
                    key={dish.id}
                    title={format.name(dish)}
                    detail={t('kirana.notCounted', { count: plates })}
                    onPress={() => navigation.navigate('Recipe', { menuItemId: dish.id })}
                />
            ))}
        </Panel>
    );
}
