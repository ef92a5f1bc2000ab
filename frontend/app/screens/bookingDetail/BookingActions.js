import { whyNot } from '@catering/domain/rules/moves.js';
import { useNavigation } from '@react-navigation/native';
import { deleteBooking } from '../../commands/bookingStatus.js';
import ButtonRow from '../../components/ButtonRow.js';
import { useFeedback } from '../../components/feedback.js';
import PillButton from '../../components/PillButton.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../store/hooks.js';
import useAction from '../shared/useAction.js';
import useGoBack from '../shared/useGoBack.js';

export default function BookingActions({ booking }) {
    const { t, errorText } = useLanguage();
    const navigation = useNavigation();
    const { ask } = useFeedback();
    const act = useAction();
    const goBack = useGoBack();
    const code = whyNot(useRecords(), booking, 'delete', useToday());

    async function remove() {
        if (code) return ask({ title: t('common.cannotDelete'), text: errorText({ code }) });
        const agreed = await ask({
            title: t('common.deleteTitle'),
            text: t('common.deleteText'),
            confirmTitle: t('common.delete'),
            variant: 'danger',
        });
        if (agreed && (await act(deleteBooking({ id: booking.id }), t('common.deleted')))) goBack();
    }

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
