import { Box } from '../../../components/elements';
import TickField from '../../../components/fields/TickField.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

/** A tick for each enquiry that a payment is about to confirm. */
export default function ConfirmsFunctions({
    enquiries,
    value, // the ids of those left out
    onChange,
}) {
    const { t, format } = useLanguage();
    return (
        <Box>
            {enquiries.map((one) => (
                <TickField
                    key={one.id}
                    label={t('payments.confirmOther', { name: format.eventName(one), day: one.event_date })}
                    value={!value.includes(one.id)}
                    onChange={(isTicked) =>
                        onChange(isTicked ? value.filter((id) => id !== one.id) : [...value, one.id])
                    }
                />
            ))}
        </Box>
    );
}
