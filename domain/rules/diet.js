// What a dish's name says about who may eat it.
import { oneSpelling, plainWords } from '../values/plainText.js';

const spelt = (text) => plainWords(text).map(oneSpelling);

/** Finds whole words of a list in spelt text. A word that ends in * may go on, as Marathi's do: उपवासाची. */
function anyOf(list) {
    const patternOf = (word) => spelt(word).join(' ?') + (word.endsWith('*') ? '\\S*' : '(?:e?s)?');
    return new RegExp(` (?:${list.trim().split(/\s+/).map(patternOf).join('|')})(?= )`, 'g');
}

const DIETS = {
    veg: anyOf(`veg vegetarian veggie shakahari eggless egg-free egg-less no-egg without-egg meatless mock
        व्हेज वेज व्हेजी व्हेजिटेरियन शाकाहारी एगलेस बिना-अंड* बिन-अंड* अंडे-विरहित`),
    vegan: anyOf('vegan व्हीगन व्हेगन वीगन'),
    noOnion: anyOf(`no-onion-no-garlic no-onion-garlic no-onion-or-garlic no-onion no-garlic without-onion-and-garlic
        without-onion-garlic without-onion without-garlic satvik sattvik satwik सात्विक सात्त्विक नैवेद्य*
        कांदा-लसूण-विरहित कांदा-लसूण-शिवाय बिना-कांदा-लसूण बिना-कांदा बिना-कांद्या* बिन-कांद्या*`),
    jain: anyOf('jain जैन*'),
    fasting: anyOf(`fasting upvas* upwas* upavas* upawas* upvaas* upwaas* upas upasach* upaas farali faraali pharali
        phalahari falahari vrat vratwal* navratri ekadashi उपवास* उपास* फराळी फराली फलाहारी व्रत व्रताच* नवरात्र* एकादशी`),
};
const NON_VEG = anyOf('non-veg non-vegetarian mansahari नॉन-व्हेज नॉन-वेज मांसाहारी');
const MEATS =
    anyOf(`chicken* chiken* chikan* checken* chacken* mutton matan lamb goat beef pork bacon ham meat murgh murg
    gosht egg anda baida fish machhi prawn shrimp crab lobster squid seafood pomfret paplet surmai bangda bombil rawas
    kolambi jhinga tisrya tangdi liver salami pepperoni tuna salmon kombdi duck
    चिकन* मटण* मटन* मुर्ग गोश्त अंडा* अंडी अंडे अंड्या* एग बैदा मासा मासे माशा* मच्छी फिश कोळंबी* प्रॉन्स झिंगा खेकडा पापलेट सुरमई
    बांगडा बोंबील रावस तिसऱ्या तंगडी कोंबडी* सुकट जवळा सीफूड`);
// Meat, unless the name gives something to make them of.
const MEAT_SHAPES = anyOf(`keema kheema khima qeema kima omelette omelet omlet omlette kaleji sausage wing
    खिमा किमा खिम्या* ऑम्लेट आम्लेट ऑमलेट कलेजी`);
const STAND_INS =
    anyOf(`vegetable paneer panir soya soy soyabean tofu mushroom gobi gobhi cauliflower jackfruit tomato besan
    व्हेजिटेबल पनीर सोया सोयाबीन टोफू मशरूम अळंबी गोबी फ्लॉवर फणस* टोमॅटो बेसन`);
// Named for what they look like.
const LOOKALIKES = anyOf('egg-plant khekda-bha* खेकडा-भजी');

const textOf = (name) => ` ${spelt(name).join(' ')} `.replace(LOOKALIKES, (found) => found.replace(/(?!^) /g, ''));
const has = (text, words) => text.search(words) >= 0;

/** `name => boolean` for a list of words, which are parted by spaces and may be joined with hyphens. */
export function nameTest(list) {
    const words = anyOf(list);
    return (name) => has(textOf(name), words);
}

/** The diets that a name or heading claims, of 'veg', 'vegan', 'noOnion', 'jain' and 'fasting'. None allows meat. */
export function dietsIn(name) {
    const text = textOf(name).replace(NON_VEG, '');
    const diets = Object.keys(DIETS).filter((diet) => has(text, DIETS[diet]));
    const isMeatless = has(text, MEAT_SHAPES) && has(text, STAND_INS) && !has(text, MEATS);
    return diets.length === 0 && isMeatless ? ['veg'] : diets;
}

/** A name's plain words without those that claim a diet. */
export const withoutDiets = (name) =>
    Object.values(DIETS)
        .reduce((text, words) => text.replace(words, ''), ` ${spelt(name).join(' ')} `)
        .trim();

/** Whether it names an animal or an egg, or says non-veg. 'Keema' alone does not, nor does 'without egg'. */
export const namesAnimal = (name) => has(textOf(name), NON_VEG) || has(textOf(name).replace(DIETS.veg, ''), MEATS);

/** Whether it names meat, fish or egg, or a dish that is made of them unless it says otherwise. */
export const namesMeat = (name) => namesAnimal(name) || (has(textOf(name), MEAT_SHAPES) && !dietsIn(name).length);
