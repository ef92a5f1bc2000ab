// The dishes of a photo or a pasted list, as the owner reviews them.
import { alikeFinder, nameFinder, nameKey, namesOf } from '../../values/sameName.js';

const agree = (one, other) => !one || !other || one === other;
const keysOf = (dish) => namesOf(dish).map(nameKey);

const addsNothingElse = (first, again) =>
    agree(first.price_per_plate, again.price_per_plate) &&
    (first.veg === again.veg || first.veg === null || again.veg === null) &&
    ['name_en', 'name_mr'].every((field) =>
        agree(first[field] && nameKey(first[field]), again[field] && nameKey(again[field])),
    );

/** A dish that is listed twice becomes one, unless its price, its mark or its other name differs. */
function withoutRepeats(dishes) {
    const [byKey, kept] = [new Map(), []];
    for (const dish of dishes) {
        const first = keysOf(dish)
            .flatMap((key) => byKey.get(key) ?? [])
            .find((other) => addsNothingElse(other, dish));
        if (first) Object.assign(first, { ...dish, ...first, veg: first.veg ?? dish.veg });
        else kept.push(dish);
        for (const key of keysOf(dish)) if (!byKey.has(key)) byKey.set(key, first ?? dish);
    }
    return kept;
}

/**
 * Says of each candidate whether the menu has its name (`isKnown`), an earlier row has it (`isRepeat`), or a dish of
 * the menu only sounds the same (`alike`). One that has just turned out to be known or a repeat loses its tick.
 */
export function withRemarks(records, candidates) {
    const [knownAs, alikeOf] = [nameFinder, alikeFinder].map((finder) => finder(records.all('menu_item')));
    const firstOf = nameFinder(candidates);
    return candidates.map((candidate) => {
        const isKnown = Boolean(knownAs(candidate));
        const isRepeat = namesOf(candidate).some((name) => firstOf({ name }) !== candidate);
        const alike = !isKnown && alikeOf(candidate);
        const isNews = (isKnown && !candidate.isKnown) || (isRepeat && !candidate.isRepeat);
        return {
            ...candidate,
            isKnown,
            isRepeat,
            alike: alike ? { name_en: alike.name_en, name_mr: alike.name_mr } : null,
            isTicked: candidate.isTicked && !isNews,
        };
    });
}

/**
 * A read menu as one list of `{ id, category, ...item, isTicked }` with its remarks. `veg` is null where the owner must
 * choose. Lines that could not be read come first, with no names and with `unread: { line, text, reason }`.
 */
export function menuCandidates(records, categories, unread = []) {
    const dishes = categories.flatMap(({ name, items }) =>
        items.map(({ veg_unsure, veg, ...item }) => ({ ...item, veg: veg_unsure ? null : veg, category: name })),
    );
    return withRemarks(
        records,
        [
            ...unread.map(({ category, ...line }) => ({ unread: line, category, veg: null, isTicked: false })),
            ...withoutRepeats(dishes).map((dish) => ({ ...dish, isTicked: true })),
        ].map((candidate, at) => ({ id: String(at), ...candidate })),
    );
}
