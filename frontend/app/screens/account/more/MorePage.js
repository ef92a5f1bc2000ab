import { businessIn } from '@catering/domain/rules/business.js';
import { currentSettings } from '@catering/domain/rules/settings.js';
import Glyph from '../../../components/Glyph.js';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useSignIn } from '../../../store/hooks.js';
import Page from '../../../pages/Page.js';

const GROUPS = [
    {
        key: 'money',
        links: [
            { screen: 'Dues', icon: 'hourglass' },
            { screen: 'Customers', icon: 'people' },
            { screen: 'Calls', icon: 'comment' },
            { screen: 'Expenses', icon: 'credit-card' },
            { screen: 'Vendors', icon: 'briefcase' },
            { screen: 'Reports', icon: 'graph' },
        ],
    },
    {
        key: 'kitchen',
        links: [
            { screen: 'Kirana', icon: 'checklist' },
            { screen: 'Godown', icon: 'package' },
            { screen: 'Ingredients', icon: 'beaker' },
            { screen: 'StaffList', icon: 'id-badge' },
        ],
    },
];

export default function MorePage({ navigation }) {
    const { t, language } = useLanguage();
    const { email } = useSignIn();
    const { business_name: businessName } = businessIn(currentSettings(useRecords()), language);

    return (
        <Page title={t('more.title')}>
            <Panel flush>
                <ListRow
                    lead={<Glyph name="gear" size={24} />}
                    title={t('settings.title')}
                    detail={businessName ?? email}
                    onPress={() => navigation.navigate('Settings')}
                />
            </Panel>
            {GROUPS.map(({ key, links }) => (
                <Panel key={key} title={t(`more.group.${key}`)} flush>
                    {links.map(({ screen, icon }) => (
                        <ListRow
                            key={screen}
                            lead={<Glyph name={icon} />}
                            title={t(`more.link.${screen}`)}
                            onPress={() => navigation.navigate(screen)}
                        />
                    ))}
                </Panel>
            ))}
        </Page>
    );
}
