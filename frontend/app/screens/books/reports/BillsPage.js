import { billsInMonth } from '@catering/domain/rules/reports.js';
import { newestEntryFirst } from '@catering/domain/rules/sorting.js';
import { sumMoney } from '@catering/domain/values/money.js';
import FactRow from '../../../components/FactRow.js';
import ListRow from '../../../components/ListRow.js';
import MonthBar from '../../../components/MonthBar.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useMonthInLink } from '../../../pages/linkParameters.js';
import ListPage from '../../../pages/ListPage.js';
import { useRecords } from '../../../store/hooks.js';

/** The vendors' bills that make up a month's purchases. */
export default function BillsPage({ navigation }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const monthBar = useMonthInLink();
    const bills = [...billsInMonth(records, monthBar.month)].sort(newestEntryFirst);
    const total = sumMoney(bills, (bill) => bill.amount);

    return (
        <ListPage
            title={t('reports.purchases')}
            header={
                <>
                    <MonthBar {...monthBar} />
                    <FactRow weight="total" label={t('common.total')} value={format.money(total)} />
                </>
            }
            filter={monthBar.month}
            rows={bills}
            empty={{ icon: 'file', title: t('reports.noBills') }}
            add={{ title: t('reports.addBill'), onPress: () => navigation.navigate('Vendors') }}
            renderRow={(bill) => (
                <ListRow
                    title={records.stored('vendor', bill.vendor_id).name}
                    detail={[format.shortDay(bill.date), bill.note].filter(Boolean).join(' · ')}
                    value={format.money(bill.amount)}
                    onPress={() => navigation.navigate('VendorEntry', { vendorEntryId: bill.id })}
                />
            )}
        />
    );
}
