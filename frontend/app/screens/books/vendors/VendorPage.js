import { VENDOR_ENTRY_TYPES } from '@catering/domain/records/choices.js';
import { ledgerOf, vendorBalance } from '@catering/domain/rules/vendors.js';
import { useMemo } from 'react';
import ButtonRow from '../../../components/ButtonRow.js';
import FactRow from '../../../components/FactRow.js';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import RoundButton from '../../../components/RoundButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import PhoneLine from '../../../parts/PhoneLine.js';
import ListPage from '../../../pages/ListPage.js';
import MissingPage from '../../../pages/MissingPage.js';
import balanceWords from './balanceWords.js';

export default function VendorPage({ route, navigation }) {
    const language = useLanguage();
    const { t, format } = language;
    const { vendorId } = route.params;
    const records = useRecords();
    const vendor = records.get('vendor', vendorId);
    const ledger = useMemo(() => ledgerOf(records, vendorId), [records, vendorId]);
    if (!vendor) return <MissingPage />;
    const { label, amount, tone } = balanceWords(vendorBalance(records, vendorId), language);

    function ledgerRow(entry) {
        const after = balanceWords(entry.balance, language);
        return (
            <ListRow
                title={t(`vendors.entry.${entry.type}`)}
                detail={[format.day(entry.date), entry.note].filter(Boolean).join(' · ')}
                value={format.money(entry.amount)}
                valueTone={entry.type === 'bill' ? 'ink' : 'success'}
                valueDetail={`${after.label}: ${after.amount}`}
                onPress={() => navigation.navigate('VendorEntry', { vendorEntryId: entry.id })}
            />
        );
    }

    const header = (
        <Panel>
            {vendor.phone && <PhoneLine phone={vendor.phone} />}
            <FactRow weight="total" tone={tone} label={label} value={amount} />
            <ButtonRow>
                {VENDOR_ENTRY_TYPES.map((type) => (
                    <PillButton
                        key={type}
                        compact
                        icon="plus"
                        title={t(`vendors.add.${type}`)}
                        onPress={() => navigation.navigate('NewVendorEntry', { vendorId, type })}
                        className="grow"
                    />
                ))}
            </ButtonRow>
        </Panel>
    );

    return (
        <ListPage
            title={vendor.name}
            actions={
                <RoundButton
                    icon="pencil"
                    label={t('vendors.edit')}
                    onPress={() => navigation.navigate('EditVendor', { vendorId })}
                />
            }
            header={header}
            rows={ledger}
            empty={{ icon: 'log', title: t('vendors.noEntries'), hint: t('vendors.noEntriesHint') }}
            renderRow={ledgerRow}
        />
    );
}
