import { lastSixMonths, spendingOf } from '@catering/domain/rules/reports.js';
import { expenseCategory } from '@catering/domain/rules/wages.js';
import { useMemo } from 'react';
import { View } from 'react-native';
import ListRow from '../../../components/ListRow.js';
import MonthBar from '../../../components/MonthBar.js';
import Panel from '../../../components/Panel.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import BelowTheFold from '../../../pages/BelowTheFold.js';
import { useMonthInLink } from '../../../pages/linkParameters.js';
import Page from '../../../pages/Page.js';
import InsightsPanel from './InsightsPanel.js';
import ProfitChart from './ProfitChart.js';
import ProfitRow from './ProfitRow.js';

export default function ReportsPage({ navigation }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const monthBar = useMonthInLink();
    const { month } = monthBar;
    const months = useMemo(() => lastSixMonths(records, month), [records, month]);
    const { byCategory, byVendor } = spendingOf(records, month);
    const { revenue, expenses, purchases, profit } = months[months.length - 1];

    const shares = (title, recordOf, groups, open) =>
        groups.length > 0 && (
            <Panel flush title={title}>
                {groups.map(({ key, size }) => (
                    <ListRow
                        key={key}
                        title={format.name(recordOf(key))}
                        value={format.money(size)}
                        onPress={() => open(key)}
                    />
                ))}
            </Panel>
        );

    return (
        <Page title={t('reports.title')}>
            <MonthBar {...monthBar} />
            <Panel flush>
                <ListRow
                    title={t('reports.revenue')}
                    value={format.money(revenue)}
                    onPress={() => navigation.navigate('Receipts', { month })}
                />
                <ListRow
                    title={t('expenses.title')}
                    value={format.money(expenses)}
                    onPress={() => navigation.navigate('Expenses', { month })}
                />
                <ListRow
                    title={t('reports.purchases')}
                    value={format.money(purchases)}
                    onPress={() => navigation.navigate('Bills', { month })}
                />
                <View className="px-4 py-3">
                    <ProfitRow profit={profit} />
                </View>
            </Panel>
            <Panel title={t('reports.sixMonths')} icon="graph">
                <ProfitChart months={months} />
            </Panel>
            <BelowTheFold>
                {shares(
                    t('reports.byCategory'),
                    (id) => expenseCategory(records, id),
                    byCategory,
                    (category) => navigation.navigate('Expenses', { month, category }),
                )}
                {shares(
                    t('reports.byVendor'),
                    (id) => records.stored('vendor', id),
                    byVendor,
                    (vendorId) => navigation.navigate('Vendor', { vendorId }),
                )}
                <InsightsPanel month={month} />
            </BelowTheFold>
        </Page>
    );
}
