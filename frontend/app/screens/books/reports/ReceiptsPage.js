import { customerOf } from '@catering/domain/rules/customers.js';
import { newestEntryFirst } from '@catering/domain/rules/sorting.js';
import { sumUnvoided } from '@catering/domain/rules/payments.js';
import { useMemo } from 'react';
import FactRow from '../../../components/FactRow.js';
import ListRow from '../../../components/ListRow.js';
import MonthBar from '../../../components/MonthBar.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import { useMonthInLink } from '../../../pages/linkParameters.js';
import ListPage from '../../../pages/ListPage.js';

/** The payments and refunds that make up a month's revenue. */
export default function ReceiptsPage({ navigation }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const monthBar = useMonthInLink();
    const inMonth = records.inMonth('customer_payment', monthBar.month);
    const payments = useMemo(() => inMonth.filter((payment) => !payment.voided_at).sort(newestEntryFirst), [inMonth]);

    return (
        <ListPage
            title={t('reports.revenue')}
            header={
                <>
                    <MonthBar {...monthBar} />
                    <FactRow weight="total" label={t('common.total')} value={format.money(sumUnvoided(inMonth))} />
                </>
            }
            filter={monthBar.month}
            rows={payments}
            empty={{ icon: 'download', title: t('reports.noPayments') }}
            add={{ title: t('payments.record'), onPress: () => navigation.navigate('ChoosePayer') }}
            renderRow={(payment) => (
                <ListRow
                    title={customerOf(records, records.stored('booking', payment.booking_id)).name}
                    detail={`${format.shortDay(payment.date)} · ${t(`mode.${payment.mode}`)}`}
                    value={format.money(payment.amount)}
                    onPress={() => navigation.navigate('Payment', { customerPaymentId: payment.id })}
                />
            )}
        />
    );
}
