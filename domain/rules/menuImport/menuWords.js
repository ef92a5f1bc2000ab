// What the words of a line on a menu say about it.
import { plainWords } from '../../values/plainText.js';
import { wordSound } from '../../values/soundKey.js';
import { namesMeat } from '../diet.js';
import { letterCount } from './names.js';

/** A test for the words of a text, plurals included, compared by `keyOf`. */
function wordList(text, keyOf = (word) => word) {
    const keys = new Set(plainWords(text).map(keyOf));
    return (word) => [word, word.replace(/s$/, ''), word.replace(/es$/, '')].some((form) => keys.has(keyOf(form)));
}

const SECTIONS = `starter appetizer appetiser soup salad bread dessert sweet beverage drink snack breakfast lunch dinner
    course mains curries gravies vegetable accompaniment side extra chinese punjabi maharashtrian continental italian
    mocktail juice shake counter seafood special speciality specialities combo tandoor chaat items dishes fasting
    स्टार्टर स्टार्टर्स सूप सुप स्वीट्स सॅलड पेय पेये नाश्ता न्याहारी जेवण भाज्या पदार्थ प्रकार मिठाई स्वीट डेझर्ट चायनीज पंजाबी
    महाराष्ट्रीयन कोर्स स्नॅक्स ड्रिंक ड्रिंक्स काउंटर तोंडी लावणे डिशेस डिश आयटम्स डेझर्ट्स ब्रेड्स सूप्स शीतपेये पेयं`;
const SECTION_QUALIFIERS = `veg non nonveg vegetarian main indian south north hot cold soft welcome our and the of live
    fresh chef s evening morning व्हेज नॉन शाकाहारी मांसाहारी मुख्य मेन गोड थंड गरम इंडियन साऊथ वेलकम स्वागत आणि व`;
const FOODS = `rice bhat bhaat pulao pulav biryani khichdi dal daal varan amti kadhi sambar rasam roti chapati poli naan
    paratha kulcha puri bhakri phulka bhature pav bun toast sandwich burger pizza pasta noodles manchurian momos roll
    dosa idli vada uttapam upma poha pohe misal usal bhaji bhajiya pakoda pakora samosa kachori dhokla cutlet tikka
    kabab kebab kofta korma masala curry fry fried tadka makhani handi kadai tandoori chilli thali rassa sukka bharit
    papad pickle chutney raita koshimbir curd dahi lassi buttermilk tea chai coffee milk soda lemonade sharbat
    halwa kheer jamun jalebi rabdi basundi shrikhand ladoo barfi modak kulfi cream cake brownie pudding falooda
    potato batata tomato onion corn palak methi matar chana chole rajma bhindi cheese butter garlic mango fruit
    chocolate fries grilled roast steak pie sauce bhel sev water wine beer cocktail mojito chips wrap
    soup salad juice shake veg vegetable vegetarian veggie paneer soya mushroom aloo gobi drumstick सूप व्हेज शाकाहारी
    भात राईस पुलाव बिर्याणी खिचडी डाळ वरण आमटी कढी रोटी चपाती पोळी पुरी भाकरी भाजी भजी वडी वडा उसळ मिसळ पोहे उपमा शिरा
    चटणी लोणचे कोशिंबीर ताक मठ्ठा चहा कॉफी सरबत ज्यूस थाळी रस्सा करी फ्राय जिलेबी लाडू श्रीखंड आईस्क्रीम पिठलं वांगी टोमॅटो`;

const isSectionWord = wordList(SECTIONS);
const isQualifier = wordList(SECTION_QUALIFIERS);
// By sound, so that one spelling stands for its variants in both scripts.
const isFood = wordList(FOODS, wordSound);

const NOTES = [
    /(?:[\d०-९][ -]?){9,}/,
    /www\.|https?:|\S@\S+\.|\.(?:com|in)\b|gmail|facebook|instagram|whats ?app|zomato|swiggy/i,
    /\b(?:mob|mobile|ph|phone|tel|contact|call|e-?mail|address|prop|fssai|gst|gstin|tax|taxes|vat|since|estd)\b/i,
    /\b(?:road|rd|nagar|chowk|marg|opp|near|floor|shop no|dist|colony|lane|sector)\b/i,
    /\b(?:caterers?|catering|restaurant|hotel|menu|thank|thanks|visit|delivery|orders?|timings?|terms|conditions)\b/i,
    /\b(?:please|note|available|applicable|charges?|charged|minimum|advance|prices?|guests?|pax|bookings?|we|you|allowed)\b/i,
    /^\W*(?:any|select|choose|choice of) (?:any|one|two|three|four|\d)|\d ?[ap]\.?m\b|^page\b|^welcome\W*$/i,
    /(?:^|[\s(])(?:मो\.|मोबा|फोन|संपर्क|पत्ता ?:|प्रो\.|प्रोप्रा|ता\.|जि\.|रोड|चौक|टीप|सूचना|धन्यवाद|प्रसन्न|नमः|ऑर्डर|कोणत|हॉटेल)/,
    /के?ॅ?टर(?:र्स|िंग)|रेस्टॉरंट|भोजनालय|खानावळ|उपहारगृह|मेन[ूु]|दरपत्रक|मिळेल|मिळतील|जातील|जाईल|राहील|लागेल|आहेत?(?:\W|$)|समोर|शेजारी|जवळ(?:[\s,]|$)/,
];
// Lines that carry a price and are no dish.
const CHARGE =
    /^\W*(?:(?:sub|grand) ?)?total\b|\bcharges?\b|^\W*(?:extra |per )?(?:parcel|packing|packaging|container|carry ?bag|take ?away)\b|^(?:पार्स?ल|पासल|पॅकि|कंटेनर|एकूण)|चार्ज|चाजे|चार्जे|शुल्क/i;
const COLUMN_LABEL =
    /^(?:\P{L}|half|full|qtr|quarter|small|medium|large|regular|pcs?|pieces?|rates?|rs|inr|mrp|qty|per|plate|kg|gms?|ml|sr|no|name|item|particulars|amount|हाफ|फुल|दर|रु|रुपये|किंमत|प्लेट|किलो|नग|तपशील|अ\.|क्र)+$/iu;
const NUMBERED_DISH =
    /(?:chicken|mutton|pan+[ei]+r|gobh?i|flower|mush?room|veg|soya|soyabean|aloo|potato|idli|fish|egg|corn|prawns?|चिकन|मटण|पनीर|गोबी|फ्लॉवर|मशर[ूु]म|व्हेज|वेज|सोया|सोयाबीन|आलू|बटाटा|इडली|फिश|अंडा|एग|कॉर्न|प्रॉन्स)[ .-]*$/i;
const JOINING = /\b(?:with|in|and|of|a|an|the|on|to|for|from|or|our|is|are|its|by)\b/g;
const COOKING = /\b(?:served|cooked|made|topped|tossed|marinated|simmered|garnished|flavou?red|prepared|blend)\b/;
const MARATHI_COOKING = /[ेल]ल[ेीा](?:[\s,.]|$)|सोबत|घालून|युक्त|यांचे|ातील |च्या .* /;

export const isCapitals = (text) =>
    /[A-Z]{3}/.test(text) && (text.match(/[a-z]/g)?.length ?? 0) < letterCount(text) / 5;

export const namesFood = (text) => plainWords(text).some(isFood) || namesMeat(text);

export const mentionsSection = (text) => plainWords(text).some(isSectionWord);

/** 'Main Course' or 'गोड पदार्थ', which name no dish however they are printed. */
export function namesOnlySection(text) {
    const words = plainWords(text.replace(/\(.*/, ''));
    const isPlainDish = /^(?:veg|vegetable|fresh|hot|cold|व्हेज)\W+(?:soup|salad|juice|सूप)$/i.test(text);
    return !isPlainDish && words.some(isSectionWord) && words.every((word) => isSectionWord(word) || isQualifier(word));
}

/** An address, a phone number, the business's name or its terms. */
export const isNote = (text) =>
    NOTES.some((pattern) => pattern.test(text)) && !(/ menu$/i.test(text) && namesOnlySection(text.slice(0, -5)));

/** 'Sai Pure Veg' or 'गारवा ढाबा', which at the top of a page is whose menu it is. */
export const namesBusiness = (text) =>
    /\b(?:pure veg|dhaba|bh[au][vw]an|house|cent(?:re|er)|corner|cafe|kitchen|garden|palace|point|family|mess|treat|shri|shree|sri)\b|ढाबा|धाबा|भुवन|भवन|हाऊस|सेंटर|कॉर्नर|कॅफे|किचन|गार्डन|पॅलेस|प्युअर|फॅमिली|कट्टा|श्री(?: |$)|शुद्ध/i.test(
        text,
    );

/** 'Parcel charges' or 'Total'. */
export const isCharge = (text) => CHARGE.test(text);

/** Whether a 65 or 555 after these words is part of the dish's name. */
export const takesNumber = (text) => NUMBERED_DISH.test(text);

/** 'Half', '2 Pcs' or 'दर', above a column of prices. */
export const isColumnLabel = (text) => COLUMN_LABEL.test(text);

/** How much a line reads like a description and not a name: 0 for not at all, 1 or more for surely. */
export function proseScore(text) {
    const words = text.split(' ').filter((word) => letterCount(word) > 0);
    const lower = words.filter((word) => /^[a-z]/.test(word)).length;
    const signs = [
        [/^[([]/.test(text) && !/[)\]] *\p{L}/u.test(text), 1],
        [COOKING.test(text) || (words.length > 2 && MARATHI_COOKING.test(text)), 0.7],
        [/^[a-z]/.test(text), 0.4],
        [lower >= 2 && lower >= words.length / 2, 0.3],
        [/[a-z]{3}[.,]$/.test(text), 0.3],
        [(text.match(JOINING)?.length ?? 0) > 0 && words.length > 4, 0.2],
        [text.includes(','), 0.2],
        [words.length > 5, 0.25],
        [words.length > 8, 0.4],
    ];
    return signs.reduce((score, [seen, weight]) => score + (seen ? weight : 0), 0);
}
