import { whyNot } from '@catering/domain/rules/statusChanges.js';
import { useNavigation } from '@react-navigation/native';
import { deleteBooking } from '../../../commands/bookingStatus.js';
import ButtonRow from '../../../components/ButtonRow.js';
import { useFeedback } from '../../../components/feedback.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import useGoBack from '../../../pages/useGoBack.js';
import useRemoval from '../../../forms/useRemoval.js';

export default function BookingActions({ booking }) {
    const { t, errorText } = useLanguage();
    const navigation = useNavigation();
    const { ask } = useFeedback();
    const { askToDelete } = useRemoval({ table: 'booking', remove: deleteBooking, onDone: useGoBack() });
    const code = whyNot(useRecords(), booking, 'delete', useToday());

    const remove = () =>
        code ? ask({ title: t('common.cannotDelete'), text: errorText({ code }) }) : askToDelete(booking);

    return (
        <>
            <ButtonRow>
                <PillButton
                    compact
                    variant="outlined"
                    className="grow"
                    icon="plus"
                    title={t('detail.addFunction')}
                    onPress={() => navigation.push('NewBooking', { functionOf: booking.id })}
                />
                <PillButton
                    compact
                    variant="outlined"
                    className="grow"
                    icon="copy"
                    title={t('detail.bookAgain')}
                    onPress={() => navigation.push('NewBooking', { copyOf: booking.id })}
                />
            </ButtonRow>
            <PillButton compact variant="link" icon="trash" title={t('detail.delete')} onPress={remove} />
        </>
    );
}
