import { clashesOf, dayItTookPlace } from '@catering/domain/rules/clashes.js';
import { useState } from 'react';
import { settleClash } from '../../../commands/bookingStatus.js';
import { keepRepeatedPayment, voidPayment } from '../../../commands/paymentCorrections.js';
import ButtonRow from '../../../components/ButtonRow.js';
import Notice from '../../../components/Notice.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import useAction from '../../../pages/useAction.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import VoidPrompt from '../payments/VoidPrompt.js';

/** What two offline phones left at odds, each with its ways out. */
export default function Clashes({ booking }) {
    const { t, format } = useLanguage();
    const act = useAction();
    const records = useRecords();
    const today = useToday();
    const [voiding, setVoiding] = useState(null);
    const run = (command) => () => act(command, t('common.saved'));

    const statusAnswers = ({ statuses }) =>
        statuses.map((status) => ({
            title: t(`clash.answer.${status}`, {
                day: status === 'completed' ? dayItTookPlace(records, booking, today) : booking.event_date,
            }),
            onPress: run(settleClash({ id: booking.id, status })),
        }));
    const voidAnswer = (title, payment, reason) => ({ title, onPress: () => setVoiding({ payment, reason }) });

    function wordsOf(clash) {
        const { kind, statuses, payment, amount } = clash;
        if (kind === 'completed_ahead')
            return { text: t('clash.completedAhead', { day: booking.event_date }), answers: statusAnswers(clash) };
        if (kind === 'status') {
            const names = format.list(statuses.map((status) => t(`status.${status}`)));
            return { text: t('clash.status', { names }), answers: statusAnswers(clash) };
        }
        if (kind === 'over_refunded') {
            const answer = voidAnswer(t('clash.voidRefund', { amount: -payment.amount }), payment, '');
            return { text: t('clash.overRefunded', { amount }), answers: [answer] };
        }
        return {
            text: t('clash.samePayment', { amount: Math.abs(amount), day: payment.date }),
            answers: [
                voidAnswer(t('clash.voidOne'), payment, t('clash.enteredTwice')),
                { title: t('clash.bothReal'), onPress: run(keepRepeatedPayment({ id: payment.id })) },
            ],
        };
    }

    return (
        <>
            {clashesOf(records, booking, today).map((clash) => {
                const { text, answers } = wordsOf(clash);
                return (
                    <Notice key={clash.kind + clash.payment?.id} tone="warning" title={t('clash.title')} text={text}>
                        <ButtonRow>
                            {answers.map((answer) => (
                                <PillButton
                                    key={answer.title}
                                    compact
                                    variant="outlined"
                                    className="grow"
                                    {...answer}
                                />
                            ))}
                        </ButtonRow>
                    </Notice>
                );
            })}
            {voiding && (
                <VoidPrompt
                    reason={voiding.reason}
                    commandOf={(reason) => voidPayment({ id: voiding.payment.id, reason })}
                    onClose={() => setVoiding(null)}
                />
            )}
        </>
    );
}
