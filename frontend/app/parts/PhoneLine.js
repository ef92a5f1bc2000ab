import { Box } from '../components/elements';
import Words from '../components/Words.js';
import { useLanguage } from '../i18n/useLanguage.js';
import CallButton from './CallButton.js';

export default function PhoneLine({ phone }) {
    const { t, format } = useLanguage();
    return (
        <Box className="flex-row flex-wrap items-center justify-between gap-2">
            <Words>{format.phone(phone)}</Words>
            <CallButton phone={phone} label={t('customers.callNumber', { phone })} />
        </Box>
    );
}
