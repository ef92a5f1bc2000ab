import { balanceOf, onePerOccasion } from '@catering/domain/rules/occasion.js';
import { sumMoney } from '@catering/domain/values/money.js';
import { View } from 'react-native';
import FactRow from '../../../components/FactRow.js';
import Panel from '../../../components/Panel.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';

export default function BalancePanel({
    account, // from accountOf
}) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const { bookings, total, paid, due, refundDue } = account;
    const kept = sumMoney(onePerOccasion(bookings), (booking) => balanceOf(records, booking).kept);
    return (
        <Panel flush>
            <View className="gap-1 px-4 py-3">
                <FactRow label={t('customers.business')} value={format.money(total)} />
                <FactRow label={t('customers.received')} value={format.money(paid)} />
                {kept > 0 && <FactRow tone="muted" label={t('customers.kept')} value={format.money(kept)} />}
                {refundDue > 0 && (
                    <FactRow
                        weight="strong"
                        tone="warning"
                        label={t('customers.refundDue')}
                        value={format.money(refundDue)}
                    />
                )}
                <FactRow weight="total" tone="brand" label={t('dues.title')} value={format.money(due)} />
            </View>
        </Panel>
    );
}
