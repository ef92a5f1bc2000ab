import { currentSettings } from '@catering/domain/rules/settings.js';
import { useNavigation } from '@react-navigation/native';
import Glyph from '../../components/Glyph.js';
import ListRow from '../../components/ListRow.js';
import Panel from '../../components/Panel.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useRecords } from '../../store/hooks.js';

const STEPS = [
    {
        key: 'business',
        icon: 'briefcase',
        screen: 'Business',
        isDone: (records) => currentSettings(records).business_name,
    },
    { key: 'menu', icon: 'book', screen: 'Menu', isDone: (records) => records.all('menu_item').length > 0 },
    { key: 'booking', icon: 'calendar', screen: 'NewBooking', isDone: (records) => records.all('booking').length > 0 },
];

/** What is left for a new account to do. */
export default function FirstSteps() {
    const { t } = useLanguage();
    const navigation = useNavigation();
    const records = useRecords();
    return (
        <Panel flush icon="rocket" title={t('home.firstSteps')}>
            {STEPS.filter(({ isDone }) => !isDone(records)).map(({ key, icon, screen }) => (
                <ListRow
                    key={key}
                    lead={<Glyph name={icon} size={24} />}
                    title={t(`home.step.${key}`)}
                    detail={t(`home.stepHint.${key}`)}
                    onPress={() => navigation.navigate(screen)}
                />
            ))}
        </Panel>
    );
}
