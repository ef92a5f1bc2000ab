import { assignmentsOf, clashesOf } from '@catering/domain/rules/staffing.js';
import { sortByText } from '@catering/domain/values/sortByText.js';
import { useState } from 'react';
import { unassignStaff } from '../../../commands/staff.js';
import { Box } from '../../../components/elements';
import { useFeedback } from '../../../components/feedback.js';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import RoundButton from '../../../components/RoundButton.js';
import Tag from '../../../components/Tag.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import useAction from '../../../pages/useAction.js';
import AssignPrompt from './AssignPrompt.js';

export default function CrewPanel({ booking }) {
    const { t, format } = useLanguage();
    const { ask } = useFeedback();
    const act = useAction();
    const records = useRecords();
    const [prompt, setPrompt] = useState(null);
    const nameOf = (assignment) => records.stored('staff', assignment.staff_id).name;
    const crew = sortByText(assignmentsOf(records, booking.id), nameOf);
    const isCancelled = booking.status === 'cancelled';
    if (isCancelled && crew.length === 0) return null;

    async function askToRemove(assignment) {
        const question = {
            title: nameOf(assignment),
            text: t('staff.removeText'),
            confirmTitle: t('staff.remove'),
            variant: 'danger',
        };
        if (await ask(question)) await act(unassignStaff(assignment));
    }

    return (
        <Panel title={t('staff.title')} icon="people" flush>
            {crew.map((assignment) => (
                <ListRow
                    key={assignment.id}
                    title={nameOf(assignment)}
                    detail={format.offered(assignment.duty)}
                    value={format.money(assignment.pay)}
                    onPress={() => setPrompt({ assignment })}
                    action={
                        <RoundButton
                            variant="bare"
                            icon="x"
                            label={t('menu.dropDish', { name: nameOf(assignment) })}
                            onPress={() => askToRemove(assignment)}
                        />
                    }
                >
                    {!isCancelled && clashesOf(records, assignment.staff_id, booking).length > 0 && (
                        <Tag tone="warning" icon="alert" title={t('staff.clash')} />
                    )}
                </ListRow>
            ))}
            {!isCancelled && (
                <Box className="p-4">
                    <PillButton
                        variant="outlined"
                        icon="plus"
                        title={t('staff.assign')}
                        onPress={() => setPrompt({})}
                    />
                </Box>
            )}
            {prompt && <AssignPrompt booking={booking} {...prompt} onClose={() => setPrompt(null)} />}
        </Panel>
    );
}
