import { balanceOf, outcomeOf } from '@catering/domain/rules/occasion.js';
import { View } from 'react-native';
import FactRow from '../../../components/FactRow.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';

const OUTCOMES = {
    kept: { key: 'papers.kept', tone: 'ink' },
    refundDue: { key: 'customers.refundDue', tone: 'warning' },
    quoted: { key: 'detail.dueOnConfirming', tone: 'ink' },
    paid: { key: 'papers.nothingDue', tone: 'success' },
    overdue: { key: 'detail.overdue', tone: 'danger' },
    due: { key: 'common.balanceDue', tone: 'brand' },
};

/** Total, received and what is left, for the booking's whole occasion. */
export default function BalanceLines({ booking }) {
    const { t, format } = useLanguage();
    const balance = balanceOf(useRecords(), booking);
    const { kind, amount } = outcomeOf(balance, useToday());
    const { key, tone } = OUTCOMES[kind];
    const count = balance.functions.length;
    const isOwn = count === 1 && balance.functions[0].id === booking.id;
    const names = format.list(balance.functions.map(format.eventName));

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
