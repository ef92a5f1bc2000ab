import { dishesByCategory } from '@catering/domain/rules/menu.js';
import { useMemo, useState } from 'react';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import CategoryHeading from './CategoryHeading.js';

const ARCHIVE = 'archive';

/**
 * Dishes as one flat list with folding category headings, so that a long menu can be virtualised.
 * A row is a dish, or has a `heading` element.
 */
export default function useDishRows(dishes) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const [folded, setFolded] = useState({ [ARCHIVE]: true });

    return useMemo(() => {
        const sections = dishesByCategory(
            records,
            dishes.filter((dish) => !dish.archived),
        ).map((group) => ({
            id: group.category.id,
            title: format.name(group.category),
            members: group.dishes,
        }));
        const archived = dishes.filter((dish) => dish.archived);
        if (archived.length) sections.push({ id: ARCHIVE, title: t('common.archived'), members: archived });

        return sections.flatMap(({ id, title, members }) => {
            const toggle = () => setFolded({ ...folded, [id]: !folded[id] });
            const heading = (
                <CategoryHeading title={title} count={members.length} isOpen={!folded[id]} onToggle={toggle} />
            );
            return [{ id, heading }, ...(folded[id] ? [] : members)];
        });
    }, [records, dishes, folded, t, format]);
}
