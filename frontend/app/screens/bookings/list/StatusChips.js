import { STATUSES } from '@catering/domain/records/choices.js';
import ChipRow from '../../../components/ChipRow.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { STATUS_LOOKS } from '../../../theme/tones.js';

export default function StatusChips({
    value, // a status, or null for All
    onChange,
    allTitle = null, // "All" unless given
}) {
    const { t } = useLanguage();
    const options = [
        { value: null, title: allTitle ?? t('bookings.all') },
        ...STATUSES.map((status) => ({ value: status, title: t(`status.${status}`), icon: STATUS_LOOKS[status].icon })),
    ];
    return <ChipRow scrolls label={t('bookings.statusFilter')} options={options} value={value} onChange={onChange} />;
}
