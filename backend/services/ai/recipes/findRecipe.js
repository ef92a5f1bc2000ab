import { dietsIn, namesAnimal, withoutDiets } from '#domain/rules/diet.js';
import { plainWords } from '#domain/values/plainText.js';
import { namesOf } from '#domain/values/sameName.js';
import { joinSounds, wordSound } from '#domain/values/soundKey.js';
import { withMains } from './adapt.js';
import { partsFor } from './diets.js';
import { isMeat } from './ingredients.js';
import { DISHES } from './recipeBase.js';
import { FRUITS, isKnownWord, MAINS, meaningsOf, STYLES, tellingWords } from './vocabulary.js';

const NAMES = DISHES.flatMap((dish) => namesOf(dish).map((name) => ({ dish, name, words: meaningsOf(name) })));

const SWEET_COURSES = ['sweet', 'drink'];

const inAnyOrder = (words) => [...words].sort().join(' ');

/** A look-up by some key of a name. Of two dishes with one key, the earlier has it. */
function lookUpBy(keyOf) {
    const index = new Map(NAMES.map(({ dish, name }) => [keyOf(name), dish]).reverse());
    return (name) => index.get(keyOf(name));
}

// Strictest first.
const LOOK_UPS = [
    (name) => plainWords(name).join(''),
    (name) => tellingWords(name).join(''),
    (name) => inAnyOrder(meaningsOf(name)),
].map(lookUpBy);
const byWholeSound = lookUpBy((name) => joinSounds(tellingWords(name).map(wordSound)));
const BY_WORDS = new Map(NAMES.map(({ dish, words }) => [inAnyOrder(words), dish]).reverse());

function sameDish(name) {
    const words = meaningsOf(name);
    const dish = LOOK_UPS.map((lookUp) => lookUp(name)).find(Boolean);
    const vegDish = BY_WORDS.get(inAnyOrder(words.filter((word) => word !== 'veg')));
    // Where every word is known, the words decide: पालक भजी is not पालक भाजी.
    const alike = words.every(isKnownWord) ? undefined : byWholeSound(name);
    return dish ?? (vegDish?.veg ? vegDish : alike);
}

const isMain = (word) => MAINS.has(word);

// A name ends in the kind of dish: tea cake is not tea.
const kindOf = (words) => words.findLast((word) => !isMain(word) && !STYLES.has(word));

/** How the dish of one known name could be made into the asked words: `{ dishes, parts, score }`, or nothing. */
function adaptation({ dish, words: known }, asked) {
    const shared = known.filter((word) => asked.includes(word));
    const dropped = known.filter((word) => !asked.includes(word));
    const added = asked.filter((word) => isMain(word) && !known.includes(word));
    const unexplained = asked.filter((word) => !isMain(word) && !known.includes(word));
    const mains = dish.parts.filter(({ main }) => main).map(({ key }) => key);
    const isReplaceable = (word) => isMain(word) && (word === 'veg' || mains.includes(word));

    const isSameKind = asked.every(isMain) ? asked.length > 1 && known.every(isMain) : known.includes(kindOf(asked));
    // Bombay pulao can be veg pulao, but pan masala is not veg masala.
    const impliesVeg = unexplained.length > 0 && !shared.includes('masala');
    const isReplaced = (word) => isReplaceable(word) && (added.length > 0 || (word === 'veg' && impliesVeg));
    const clashes = added.some((word) =>
        SWEET_COURSES.includes(dish.course) ? isMeat(word) : dish.course !== 'relish' && FRUITS.has(word),
    );
    if (!shared.length || !isSameKind || !dropped.every(isReplaced) || clashes) return undefined;

    const parts = added.length ? withMains(dish.parts, [...added, ...shared.filter(isReplaceable)]) : dish.parts;
    // The most words in common wins; then the same diet, a main ingredient to swap, and one that anything can replace.
    const likenesses = [
        dish.veg !== asked.some(isMeat),
        mains.length > 0,
        dropped.includes('veg') || dropped.includes('paneer'),
    ];
    const inCommon = shared.reduce((sum, word) => sum + (isMain(word) ? 1 : 2), 0);
    return {
        dishes: [dish],
        parts,
        explainsAll: !unexplained.length,
        score: likenesses.reduce((score, alike) => 2 * score + Number(alike), inCommon),
    };
}

function closestDish(asked) {
    const found = NAMES.map((name) => adaptation(name, asked)).filter(Boolean);
    return found.sort((a, b) => b.score - a.score)[0];
}

const asRecipe = (dish) => ({ dishes: [dish], parts: dish.parts });

const together = (recipes) => ({
    dishes: recipes.flatMap(({ dishes }) => dishes),
    parts: recipes.flatMap(({ parts }) => parts),
    estimate: true,
});

// Two dishes served as one: varan bhat, idli sambar.
function pairOfDishes(words) {
    for (let at = 1; at < words.length; at++) {
        const halves = [words.slice(0, at), words.slice(at)];
        const dishes = halves.map((half) => BY_WORDS.get(inAnyOrder(half)));
        if (dishes.every(Boolean)) return together(dishes.map(asRecipe));
    }
}

// Only ingredients and a style, as in paneer lababdar or aloo methi.
function gravyOf(words) {
    const isGravy = words.length > 1 && words.some(isMain) && (!kindOf(words) || STYLES.has(words.at(-1)));
    return isGravy ? closestDish([...words.filter(isMain), 'masala']) : undefined;
}

function nearDish(words) {
    const closest = closestDish(words);
    return closest?.explainsAll ? closest : (pairOfDishes(words) ?? closest ?? gravyOf(words));
}

function recipeFor(name) {
    const dish = sameDish(name);
    if (dish) return { ...asRecipe(dish), estimate: false };
    const words = meaningsOf(name);
    const plain = BY_WORDS.get(inAnyOrder(words));
    const near = plain ? asRecipe(plain) : nearDish(words);
    return near && { dishes: near.dishes, parts: near.parts, estimate: true };
}

// "Paneer tikka (boneless)" is read whole first, then without its brackets.
function recipeNamed(name) {
    const served = name.split('+').filter((part) => tellingWords(part).length);
    if (served.length > 1 && !sameDish(name)) {
        const recipes = served.map(recipeNamed);
        return recipes.every(Boolean) ? together(recipes) : undefined;
    }
    const bare = recipeFor(name.replace(/\(.*?\)/g, ' '));
    return recipeFor(name) ?? (bare && { ...bare, estimate: true });
}

const hasMeat = ({ parts }) => parts.some(({ key }) => isMeat(key));

const bestOf = (recipes) => recipes.find(({ estimate }) => !estimate) ?? recipes[0];

// Soya keema is made from the base's veg keema, and soya rassa from its chicken one.
function withoutMeat(recipe, name) {
    if (!hasMeat(recipe)) return recipe;
    const words = meaningsOf(name).filter((word) => word !== 'veg');
    const mains = words.filter((word) => isMain(word) && !isMeat(word));
    const vegDish = BY_WORDS.get(inAnyOrder(['veg', ...words.filter((word) => !mains.includes(word))]));
    const { dishes, parts } = vegDish ? asRecipe(vegDish) : recipe;
    return { dishes, parts: withMains(parts, mains.length ? mains : ['veg']), estimate: true };
}

// The base's own dish for that diet comes first, and the ordinary one is adapted last.
function recipeForDiets(name, diets) {
    const bare = withoutDiets(name);
    const own = (diets.includes('fasting') && sameDish(`upvas ${bare}`)) || sameDish(name);
    const saysOnlyVeg = dietsIn(name).every((diet) => diet === 'veg');
    const wordings = saysOnlyVeg ? [name, bare] : [bare, `veg ${bare}`];
    const found = own ? [{ ...asRecipe(own), estimate: false }] : wordings.map(recipeNamed).filter(Boolean);
    if (!found.length) return undefined;
    const recipe = withoutMeat(found[0], bare);
    const parts = partsFor(diets, recipe.parts);
    const isChanged = parts?.length !== recipe.parts.length || parts.some((part, at) => part !== recipe.parts[at]);
    return parts && { ...recipe, parts, estimate: Boolean(recipe.estimate || isChanged) };
}

// In 'Veg pulao + chicken curry', veg is said of one part only.
const servesMeatToo = (name) =>
    name.split(/[+&/]| (?:and|with|आणि) /i).some((part) => namesAnimal(part) && !dietsIn(part).length);

const dietsNamed = (names) =>
    names.flatMap((name) => dietsIn(name).filter((diet) => diet !== 'veg' || !servesMeatToo(name)));

/** Whether a dish is marked veg and named for meat, so that no recipe can suit both. */
export const isWronglyMarked = (item) =>
    Boolean(item.veg) && namesOf(item).some(namesAnimal) && dietsNamed(namesOf(item)).length === 0;

/** `{ dishes, parts, estimate }` for a dish's `{ name_en, name_mr, veg? }`, or nothing when no recipe suits it. */
export function findRecipe(item) {
    if (isWronglyMarked(item)) return undefined;
    const names = namesOf(item).filter((name) => tellingWords(name).length);
    const diets = [...dietsNamed(namesOf(item)), ...(item.veg ? ['veg'] : [])];
    if (diets.length) return bestOf(names.map((name) => recipeForDiets(name, diets)).filter(Boolean));
    const needsMeat = names.flatMap(meaningsOf).some((word) => word === 'non' || isMeat(word));
    return bestOf(names.map(recipeNamed).filter((recipe) => recipe && (hasMeat(recipe) || !needsMeat)));
}
