import { useNavigation } from '@react-navigation/native';
import ButtonRow from '../../../components/ButtonRow.js';
import { Box } from '../../../components/elements';
import FactRow from '../../../components/FactRow.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

export default function BalancePanel({
    customerId,
    account, // from accountOf
}) {
    const { t, format } = useLanguage();
    const { total, paid, kept, tds, letGo, due, refundDue } = account;
    const navigation = useNavigation();
    const link = (screen, title) => (
        <PillButton
            compact
            variant="outlined"
            title={title}
            className="grow"
            onPress={() => navigation.navigate(screen, { customerId })}
        />
    );
    return (
        <Panel flush>
            <Box className="gap-1 px-4 py-3">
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
                <ButtonRow>
                    {due > 0 && link('CustomerPayment', t('dues.recordPayment'))}
                    {link('CustomerStatement', t('sender.title.statement'))}
                </ButtonRow>
            </Box>
        </Panel>
    );
}
