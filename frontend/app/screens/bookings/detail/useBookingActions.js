import { moneyStepsOf } from '@catering/domain/rules/moneySteps.js';
import { functionsForStep, statusChangesOf } from '@catering/domain/rules/statusChanges.js';
import { useNavigation } from '@react-navigation/native';
import { confirmBooking, deleteBooking, undoCompletion } from '../../../commands/bookingStatus.js';
import { useFeedback } from '../../../components/feedback.js';
import useRemoval from '../../../forms/useRemoval.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import useAction from '../../../pages/useAction.js';
import useGoBack from '../../../pages/useGoBack.js';
import { useRecords, useToday } from '../../../store/hooks.js';

/**
 * What can be done to a booking now: the likely `next` steps, and the `rare` or risky ones, each as
 * `{ title, icon, onPress, isRisky? }`. `open(name)` opens one of the page's dialogs.
 */
export default function useBookingActions(booking, open) {
    const { t, errorText } = useLanguage();
    const navigation = useNavigation();
    const { ask } = useFeedback();
    const act = useAction();
    const records = useRecords();
    const today = useToday();
    const { askToDelete } = useRemoval({ table: 'booking', remove: deleteBooking, onDone: useGoBack() });
    const { id } = booking;
    const steps = statusChangesOf(records, booking, today);
    const money = moneyStepsOf(records, booking, today);
    const isEvent = !booking.old_balance;
    const isOpen = steps.postpone.allowed;

    const confirm = () =>
        functionsForStep(records, booking, 'confirm', today).length > 1
            ? open('confirm')
            : act(confirmBooking({ id }), t('common.saved'));

    async function undo() {
        const title = t('detail.move.undo');
        if (await ask({ title, text: t('detail.undoText'), confirmTitle: title, variant: 'danger' }))
            await act(undoCompletion({ id }), t('common.saved'));
    }

    const remove = () =>
        steps.delete.allowed
            ? askToDelete(booking)
            : ask({ title: t('common.cannotDelete'), text: errorText({ code: steps.delete.why }) });

    const action = (title, icon, onPress, isRisky = false) => ({ title, icon, onPress, isRisky });
    const step = (name, icon, onPress, isRisky) =>
        steps[name].allowed && action(t(`detail.move.${name}`), icon, onPress ?? (() => open(name)), isRisky);
    const newBooking = (params) => () => navigation.push('NewBooking', params);
    const addFunction = action(t('detail.addFunction'), 'plus', newBooking({ functionOf: id }));
    const bookAgain = action(t('detail.bookAgain'), 'copy', newBooking({ copyOf: id }));
    const sheet = action(t('sender.title.sheet'), 'checklist', () =>
        navigation.navigate('Paper', { bookingId: id, kind: 'sheet' }),
    );

    return {
        edit: () => navigation.navigate(isEvent ? 'EditBooking' : 'OldBalance', { bookingId: id }),
        next: [
            step('confirm', 'check', confirm),
            step('complete', 'check'),
            step('reopen', 'sync'),
            isOpen && addFunction,
            isOpen && sheet,
            isEvent && !isOpen && bookAgain,
        ].filter(Boolean),
        rare: [
            step('postpone', 'calendar'),
            money.takesInstalment && action(t('instalment.title'), 'clock', () => open('instalment')),
            money.settles && action(t('settling.title'), 'check-circle', () => open('settle')),
            money.refunds && action(t('payments.recordRefund'), 'reply', () => open('refund')),
            isEvent && (isOpen ? bookAgain : addFunction),
            steps.undo.allowed && sheet,
            step('undo', 'undo', undo, true),
            step('cancel', 'x-circle', () => open('cancel'), true),
            action(t('detail.delete'), 'trash', remove, true),
        ].filter(Boolean),
    };
}
