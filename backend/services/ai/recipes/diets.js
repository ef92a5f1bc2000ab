// What each diet rules out, and what a cook uses instead.
import { gramsOf } from './adapt.js';
import { INGREDIENTS, isMeat } from './ingredients.js';

const among = (list) => (key) => list.trim().split(/\s+/).includes(key);
const inGroup = (group) => (key) => INGREDIENTS.get(key).group === group;

// Bought sauces and masalas hold onion or garlic too.
const hasOnion = among(`onion garlic spring-onion kanda-lasun kala-masala tandoori schezwan chilli-sauce ketchup`);

// As a fast is kept in Maharashtra.
const suitsFast = among(`sabudana bhagar rajgira potato sweet-potato potato-chivda ginger chilli lemon coconut cucumber
    pumpkin raw-banana raw-mango mango sitaphal strawberry banana apple pineapple pomegranate watermelon mosambi guava
    orange milk curd chakka paneer khava cream butter ghee oil sugar jaggery salt peanut dry-coconut cashew almond pista
    raisin magaz kokum kokum-syrup dates tea coffee soda-water red-chilli cumin pepper cardamom nutmeg saffron`);

const swapping = (keys, other) => Object.fromEntries(keys.split(' ').map((key) => [key, other]));

// A swap keeps the amount, so both must be in one unit.
const DIETS = {
    veg: {},
    vegan: { forbids: inGroup('dairy'), swaps: swapping('ghee butter', 'oil') },
    noOnion: { forbids: hasOnion },
    jain: { forbids: (key) => hasOnion(key) || inGroup('roots')(key), swaps: swapping('potato', 'raw-banana') },
    fasting: {
        forbids: (key) => !suitsFast(key),
        swaps: {
            ...swapping('rice basmati rava', 'bhagar'),
            ...swapping('atta maida besan rice-flour cornflour jowar bajra bhajani', 'rajgira'),
            ...swapping('farsan sev', 'potato-chivda'),
        },
    },
};

// With less of its weight left, it is no longer that dish.
const LEAST_LEFT = 0.4;

const weightOf = (parts) => parts.reduce((sum, part) => sum + gramsOf(part), 0);

/** A recipe's parts as the diets allow them, or nothing when too little would be left. */
export function partsFor(diets, parts) {
    const swaps = Object.assign({}, ...diets.map((diet) => DIETS[diet].swaps));
    const allowed = parts
        .map((part) => (part.key in swaps ? { ...part, key: swaps[part.key] } : part))
        .filter(({ key }) => !isMeat(key) && !diets.some((diet) => DIETS[diet].forbids?.(key)));
    const [mains, mainsLeft] = [parts, allowed].map((list) => list.filter(({ main }) => main));
    const lostItsBody = mainsLeft.length === 0 && weightOf(mains) > weightOf(parts) * LEAST_LEFT;
    return lostItsBody || weightOf(allowed) < weightOf(parts) * LEAST_LEFT ? undefined : allowed;
}
