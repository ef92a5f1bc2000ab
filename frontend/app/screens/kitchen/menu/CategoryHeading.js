import Glyph from '../../../components/Glyph.js';
import Tappable from '../../../components/Tappable.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

export default function CategoryHeading({ title, count, isOpen, onToggle }) {
    const { format } = useLanguage();
    return (
        <Tappable
            aria-expanded={isOpen}
            onPress={onToggle}
            className="flex-row items-center gap-2 border-b border-highlight bg-tint px-4 py-2"
        >
            <Words variant="heading" tone="brand" className="flex-1">
                {title}
            </Words>
            <Words variant="label" tone="brand">
                {format.number(count)}
            </Words>
            <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} />
        </Tappable>
    );
}
