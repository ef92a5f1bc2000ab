import { bookingProfit } from '@catering/domain/rules/reports.js';
import { useNavigation } from '@react-navigation/native';
import FactRow from '../../../components/FactRow.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import ProfitRow from '../../books/reports/ProfitRow.js';

/** It starts shut, since the customer is often looking at this screen too. */
export default function BookingProfitPanel({ booking }) {
    const { t } = useLanguage();
    return (
        <Panel folds startsShut title={t('reports.bookingProfit')} icon="graph">
            <ProfitLines booking={booking} />
        </Panel>
    );
}

function ProfitLines({ booking }) {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const { income, tax, letGo, expenses, bills, profit } = bookingProfit(useRecords(), booking);
    return (
        <>
            <FactRow
                label={booking.status === 'cancelled' ? t('reports.kept') : t('common.total')}
                value={format.money(income)}
            />
            {tax > 0 && <FactRow label={t('reports.tax')} value={format.money(tax)} />}
            {letGo > 0 && <FactRow label={t('balance.letGo')} value={format.money(letGo)} />}
            <FactRow label={t('expenses.title')} value={format.money(expenses)} />
            <FactRow label={t('reports.purchases')} value={format.money(bills)} />
            <ProfitRow profit={profit} />
            <PillButton
                variant="outlined"
                icon="plus"
                title={t('expenses.add')}
                onPress={() => navigation.navigate('NewExpense', { bookingId: booking.id })}
            />
        </>
    );
}
