import { View } from 'react-native';
import FactRow from '../../../components/FactRow.js';
import Panel from '../../../components/Panel.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

export default function BalancePanel({
    account, // from accountOf
}) {
    const { t, format } = useLanguage();
    const { total, paid, kept, tds, letGo, due, refundDue } = account;
    return (
        <Panel flush>
            <View className="gap-1 px-4 py-3">
                <FactRow label={t('customers.business')} value={format.money(total)} />
                <FactRow label={t('customers.received')} value={format.money(paid)} />
                {kept > 0 && <FactRow tone="muted" label={t('customers.kept')} value={format.money(kept)} />}
                {tds > 0 && <FactRow label={t('balance.tds')} value={format.money(tds)} />}
                {letGo > 0 && <FactRow label={t('balance.letGo')} value={format.money(letGo)} />}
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
