import { sortByText } from '@catering/domain/values/sortByText.js';
import FactRow from '../../../components/FactRow.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

export default function NeededList({
    lines, // [{ ingredient, needed }]
}) {
    const { format } = useLanguage();
    return sortByText(lines, (line) => format.name(line.ingredient)).map(({ ingredient, needed }) => (
        <FactRow key={ingredient.id} label={format.name(ingredient)} value={format.quantity(needed, ingredient.unit)} />
    ));
}
