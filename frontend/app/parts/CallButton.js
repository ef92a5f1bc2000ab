import { useFeedback } from '../components/feedback.js';
import PillButton from '../components/PillButton.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { callPhone } from '../services/copyAndCall.js';

export default function CallButton({
    phone, // its 10 digits
    label, // the accessible name
    ...buttonProps // as PillButton takes them
}) {
    const { t } = useLanguage();
    const { ask } = useFeedback();
    const explain = () => ask({ title: t('common.notDone'), text: t('customers.cannotCall', { phone }) });
    return (
        <PillButton
            compact
            variant="outlined"
            title={t('customers.dial')}
            label={label}
            onPress={() => callPhone(phone).catch(explain)}
            {...buttonProps}
        />
    );
}
