import { completeBooking } from '../../commands/bookingStatus.js';
import Prompt from '../../components/Prompt.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import useAction from '../shared/useAction.js';
import BalanceLines from './BalanceLines.js';

export default function CompletePrompt({ booking, onClose }) {
    const { t } = useLanguage();
    const act = useAction();
    async function complete() {
        if (await act(completeBooking({ id: booking.id }), t('common.saved'))) onClose();
    }

    return (
        <Prompt
            title={t('detail.completeTitle')}
            text={t('detail.completeText', { count: booking.headcount })}
            actions={[{ title: t('detail.move.complete'), onPress: complete }]}
            onClose={onClose}
        >
            <BalanceLines booking={booking} />
        </Prompt>
    );
}
