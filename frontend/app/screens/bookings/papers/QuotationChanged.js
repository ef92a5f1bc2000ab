import { changeSinceQuotation } from '@catering/domain/rules/quotation.js';
import { dayOf } from '@catering/domain/values/day.js';
import { useNavigation } from '@react-navigation/native';
import Notice from '../../../components/Notice.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';

/** Says when the customer holds a quotation whose total is no longer the booking's. */
export default function QuotationChanged({ booking }) {
    const { t } = useLanguage();
    const navigation = useNavigation();
    const change = changeSinceQuotation(useRecords(), booking);
    if (!change) return null;
    const { sent, total } = change;
    return (
        <Notice text={t('sender.changedSince', { day: dayOf(new Date(sent.created_at)), sent: sent.to, total })}>
            <PillButton
                compact
                variant="outlined"
                className="self-start"
                title={t('sender.sendAgain')}
                onPress={() => navigation.navigate('Paper', { bookingId: booking.id, kind: 'quotation' })}
            />
        </Notice>
    );
}
