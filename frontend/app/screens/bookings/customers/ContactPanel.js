import { Box } from '../../../components/elements';
import ListRow from '../../../components/ListRow.js';
import Notice from '../../../components/Notice.js';
import Panel from '../../../components/Panel.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import CallButton from '../../../parts/CallButton.js';

export default function ContactPanel({ customer }) {
    const { t, format } = useLanguage();
    const phoneRow = (phone, detail) =>
        phone && (
            <ListRow
                title={format.phone(phone)}
                detail={detail}
                action={<CallButton phone={phone} label={t('customers.callNumber', { phone })} icon="device-mobile" />}
            />
        );

    return (
        <Panel flush icon="person" title={customer.name}>
            {phoneRow(customer.phone, t('common.phone'))}
            {phoneRow(customer.alt_phone, t('customers.altPhone'))}
            {!!(customer.address || customer.gstin) && (
                <Words variant="small" tone="muted" className="px-4 py-2">
                    {[customer.address, customer.gstin && `${t('papers.gstin')} ${customer.gstin}`]
                        .filter(Boolean)
                        .join('\n')}
                </Words>
            )}
            {!!customer.notes && (
                <Box className="p-3">
                    <Notice icon="note" text={customer.notes} />
                </Box>
            )}
        </Panel>
    );
}
