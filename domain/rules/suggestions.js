import { alikeFinder, nameFinder } from '../values/sameName.js';

/**
 * A read menu as one list of `{ id, category, ...item, isKnown, alike, isTicked }`. Dishes already on the menu start
 * unticked. `alike` is a dish of the menu whose name only sounds the same, for the owner to judge.
 */
export function menuCandidates(records, categories) {
    const knownAs = nameFinder(records.all('menu_item'));
    const alikeOf = alikeFinder(records.all('menu_item'));
    const items = categories.flatMap(({ name, items: inside }) => inside.map((item) => ({ ...item, category: name })));
    return items.map((item, at) => {
        const isKnown = !!knownAs(item);
        return { id: String(at), ...item, isKnown, alike: (!isKnown && alikeOf(item)) || null, isTicked: !isKnown };
    });
}
