import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../components/ListRow.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';

const TONES = { received: 'success', refunded: 'warning', voided: 'muted' };

export default function CustomerPaymentRow({ payment }) {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const booking = useRecords().stored('booking', payment.booking_id);
    const kind = payment.voided_at ? 'voided' : payment.amount < 0 ? 'refunded' : 'received';

    return (
        <ListRow
            title={format.day(payment.date)}
            detail={[t(`mode.${payment.mode}`), format.eventName(booking), payment.note].filter(Boolean).join(' · ')}
            value={format.money(payment.amount)}
            valueTone={TONES[kind]}
            valueDetail={t(`customers.payment.${kind}`)}
            onPress={() => navigation.navigate('Payment', { customerPaymentId: payment.id })}
        />
    );
}
