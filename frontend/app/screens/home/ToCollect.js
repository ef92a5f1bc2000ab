import { useNavigation } from '@react-navigation/native';
import Glyph from '../../components/Glyph.js';
import Panel from '../../components/Panel.js';
import Tappable from '../../components/Tappable.js';
import DuesSum from '../bookings/dues/DuesSum.js';
import useDues from '../bookings/dues/useDues.js';

export default function ToCollect() {
    const navigation = useNavigation();
    return (
        <Panel flush>
            <Tappable onPress={() => navigation.navigate('Dues')} className="flex-row items-center pr-4">
                <DuesSum dues={useDues()} />
                <Glyph name="chevron-right" tone="muted" />
            </Tappable>
        </Panel>
    );
}
