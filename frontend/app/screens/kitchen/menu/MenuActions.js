import { useNavigation } from '@react-navigation/native';
import ButtonRow from '../../../components/ButtonRow.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import useMissingNames from './useMissingNames.js';

/** What can be done with the whole menu. */
export default function MenuActions() {
    const { t } = useLanguage();
    const navigation = useNavigation();
    const records = useRecords();
    const hasMenu = records.all('menu_item').length + records.all('package').length > 0;
    const lacksNames = useMissingNames().length > 0;
    const actions = [
        hasMenu && { route: 'RateCard', icon: 'share-android', title: t('sender.title.rateCard') },
        { route: 'MenuPaste', icon: 'paste', title: t('ai.pasteList') },
        lacksNames && { route: 'MissingNames', icon: 'globe', title: t('menu.missingNames') },
    ];

    return (
        <ButtonRow>
            {actions.filter(Boolean).map(({ route, ...button }) => (
                <PillButton
                    key={route}
                    compact
                    variant="outlined"
                    className="grow"
                    {...button}
                    onPress={() => navigation.navigate(route)}
                />
            ))}
        </ButtonRow>
    );
}
