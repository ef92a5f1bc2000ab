import ButtonRow from '../../../components/ButtonRow.js';
import PillButton from '../../../components/PillButton.js';

export default function NextSteps({
    actions, // from useBookingActions
}) {
    if (actions.length === 0) return null;
    return (
        <ButtonRow>
            {actions.map(({ title, icon, onPress }) => (
                <PillButton
                    key={title}
                    compact
                    variant="outlined"
                    className="grow"
                    icon={icon}
                    title={title}
                    onPress={onPress}
                />
            ))}
        </ButtonRow>
    );
}
