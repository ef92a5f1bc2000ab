import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import BookingField from '../../../forms/BookingField.js';
import MissingPage from '../../../pages/MissingPage.js';
import { needsAmount } from '../../../forms/needsAmount.js';
import RecordFormPage from '../../../forms/RecordFormPage.js';

export default function EntryPage({ route }) {
    const { t } = useLanguage();
    const records = useRecords();
    const today = useToday();
    const { vendorEntryId, vendorId, type } = route.params;
    const vendor = records.get('vendor', records.get('vendor_entry', vendorEntryId)?.vendor_id ?? vendorId);
    if (!vendor) return <MissingPage />;

    return (
        <RecordFormPage
            table="vendor_entry"
            id={vendorEntryId}
            title={vendor.name}
            initial={{ vendor_id: vendor.id, type: type === 'payment' ? type : 'bill', date: today }}
            check={needsAmount}
            inputs={[
                { name: 'type', label: t('vendors.entryType'), titleOf: (option) => t(`vendors.entry.${option}`) },
                { name: 'amount', label: t('payments.amount') },
                { name: 'date', label: t('common.date') },
                { name: 'note', label: t('common.note') },
                { name: 'booking_id', label: t('table.booking'), as: BookingField },
            ]}
        />
    );
}
