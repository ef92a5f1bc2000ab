import Glyph from '../Glyph.js';
import Tappable from '../Tappable.js';
import Words from '../Words.js';
import FieldFrame from './FieldFrame.js';

export default function TickField({ label, value, onChange, error = null, hint = null }) {
    return (
        <FieldFrame error={error} hint={hint}>
            <Tappable
                role="checkbox"
                aria-checked={!!value}
                onPress={() => onChange(!value)}
                className="flex-row items-center gap-3 px-1"
            >
                <Glyph name={value ? 'check-circle-fill' : 'circle'} size={22} />
                <Words>{label}</Words>
            </Tappable>
        </FieldFrame>
    );
}
