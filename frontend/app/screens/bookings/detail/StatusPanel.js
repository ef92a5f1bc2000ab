import { statusChangesOf } from '@catering/domain/rules/statusChanges.js';
import { statusOf } from '@catering/domain/rules/status.js';
import { useState } from 'react';
import { confirmBooking } from '../../../commands/bookingStatus.js';
import ButtonRow from '../../../components/ButtonRow.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import useAction from '../../../pages/useAction.js';
import CancelPrompt from './CancelPrompt.js';
import CompletePrompt from './CompletePrompt.js';
import PostponePrompt from './PostponePrompt.js';
import ReopenPrompt from './ReopenPrompt.js';

// The moves that an owner looks for in each status; one that is not valid yet says why.
const EXPECTED = {
    enquiry: ['confirm', 'postpone', 'cancel'],
    confirmed: ['complete', 'postpone', 'cancel'],
    completed: ['cancel'],
    cancelled: ['reopen'],
};

const PROMPTS = { complete: CompletePrompt, postpone: PostponePrompt, cancel: CancelPrompt, reopen: ReopenPrompt };

export default function StatusPanel({ booking }) {
    const { t, errorText } = useLanguage();
    const records = useRecords();
    const act = useAction();
    const [open, setOpen] = useState(null);
    const moves = statusChangesOf(records, booking, useToday());
    const expected = EXPECTED[statusOf(records, booking)];
    const offered = expected.filter((move) => moves[move].allowed);
    const start = (move) =>
        move === 'confirm' ? act(confirmBooking({ id: booking.id }), t('common.saved')) : setOpen(move);
    const MovePrompt = PROMPTS[open];

    return (
        <Panel title={t('detail.status')} icon="checklist">
            {offered.length > 0 && (
                <ButtonRow>
                    {offered.map((move) => (
                        <PillButton
                            key={move}
                            compact
                            className="grow"
                            variant={move === 'cancel' ? 'danger' : 'outlined'}
                            title={t(`detail.move.${move}`)}
                            onPress={() => start(move)}
                        />
                    ))}
                </ButtonRow>
            )}
            {expected
                .filter((move) => !moves[move].allowed)
                .map((move) => (
                    <Words key={move} variant="small" tone="muted">
                        {errorText({ code: moves[move].why })}
                    </Words>
                ))}
            {MovePrompt && <MovePrompt booking={booking} onClose={() => setOpen(null)} />}
        </Panel>
    );
}
