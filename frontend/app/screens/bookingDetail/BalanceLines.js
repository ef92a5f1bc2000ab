import { balanceOf } from '@catering/domain/rules/occasion.js';
import { hasPassed } from '@catering/domain/rules/status.js';
import { View } from 'react-native';
import FactRow from '../../components/FactRow.js';
import Words from '../../components/Words.js';
import { functionTitle } from '../../documents/bookingParts.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../store/hooks.js';

function lastLine({ stage, functions, due, refundDue, kept }, today) {
    if (stage === 'cancelled') return { key: 'papers.kept', amount: kept, tone: 'ink' };
    if (refundDue > 0) return { key: 'customers.refundDue', amount: refundDue, tone: 'warning' };
    if (stage === 'quoted') return { key: 'detail.dueOnConfirming', amount: due, tone: 'ink' };
    if (due === 0) return { key: 'papers.nothingDue', amount: 0, tone: 'success' };
    return hasPassed(functions.at(-1), today)
        ? { key: 'detail.overdue', amount: due, tone: 'danger' }
        : { key: 'common.balanceDue', amount: due, tone: 'brand' };
}

/** Total, received and what is left, for the booking's whole occasion. */
export default function BalanceLines({ booking }) {
    const { t, format } = useLanguage();
    const balance = balanceOf(useRecords(), booking);
    const { key, amount, tone } = lastLine(balance, useToday());
    const count = balance.functions.length;
    const isOwn = count === 1 && balance.functions[0].id === booking.id;
    const names = format.list(balance.functions.map((one) => functionTitle({ t }, one)));

    return (
        <View className="gap-1">
            {count > 0 && (
                <>
                    <FactRow
                        label={isOwn ? t('common.total') : t('detail.totalOf', { names })}
                        value={format.money(balance.total)}
                    />
                    <FactRow label={t('customers.received')} value={format.money(balance.paid)} />
                </>
            )}
            <FactRow weight="total" tone={tone} label={t(key)} value={format.money(amount)} />
            {count === 0 && (
                <Words variant="small" tone="muted">
                    {t('detail.nothingOwed')}
                </Words>
            )}
        </View>
    );
}
