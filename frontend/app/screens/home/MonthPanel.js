import { monthFigures } from '@catering/domain/rules/reports.js';
import { payablesOf } from '@catering/domain/rules/vendors.js';
import { monthOf } from '@catering/domain/values/day.js';
import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow.js';
import Panel from '../../components/Panel.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../store/hooks.js';

export default function MonthPanel() {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const records = useRecords();
    const { revenue, spent, profit } = monthFigures(records, monthOf(useToday()));
    const figure = (title, amount, screen, tone) => (
        <ListRow
            title={title}
            value={format.money(amount)}
            valueTone={tone}
            onPress={() => navigation.navigate(screen)}
        />
    );

    return (
        <>
            <Panel flush title={t('home.thisMonth')} icon="graph">
                {figure(t('reports.revenue'), revenue, 'Receipts')}
                {figure(t('home.spent'), spent, 'Reports')}
                {profit < 0
                    ? figure(t('reports.loss'), profit, 'Reports', 'danger')
                    : figure(t('reports.profit'), profit, 'Reports', 'success')}
            </Panel>
            <Panel flush>{figure(t('vendors.payables'), payablesOf(records), 'Vendors')}</Panel>
        </>
    );
}
