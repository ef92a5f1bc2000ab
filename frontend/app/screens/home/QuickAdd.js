import { useNavigation } from '@react-navigation/native';
import ButtonRow from '../../components/ButtonRow.js';
import PillButton from '../../components/PillButton.js';

/** A row of buttons that each open a screen. */
export default function QuickAdd({
    links, // [{ screen, ...PillButton's props }]
}) {
    const navigation = useNavigation();
    return (
        <ButtonRow>
            {links.map(({ screen, ...button }) => (
                <PillButton
                    key={screen}
                    compact
                    variant="outlined"
                    className="grow"
                    onPress={() => navigation.navigate(screen)}
                    {...button}
                />
            ))}
        </ButtonRow>
    );
}
