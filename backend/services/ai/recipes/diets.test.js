import assert from 'node:assert/strict';
import { test } from 'node:test';
import ingredients from '../engines/ingredients.js';
import { proposeRecipe } from './proposeRecipe.js';
import { DISHES } from './recipeBase.js';

const linesOf = (dish) => proposeRecipe(dish)?.lines.map(({ name_en }) => name_en) ?? [];
const basisOf = (name_en, more) => proposeRecipe({ name_en, ...more })?.based_on;

// Written apart from the rules that they check.
const MEAT = 'chicken|mutton|fish|prawn|egg';
const ONION = `${MEAT}|onion|garlic|lasun|schezwan|ketchup|chilli sauce`;
const FORBIDDEN = [
    [MEAT, 'Veg, Pure veg, Vegetarian, Shakahari, Eggless', 'व्हेज, वेज, शाकाहारी'],
    [`${MEAT}|milk|curd|chakka|paneer|khava|cream|butter|ghee|cheese`, 'Vegan', 'व्हीगन'],
    [ONION, 'No onion no garlic, Satvik', 'सात्त्विक, कांदा-लसूण विरहित'],
    [`${ONION}|potato|ginger|carrot|beet|mushroom`, 'Jain', 'जैन'],
    [
        `${ONION}|rice|wheat|maida|besan|rava|jowar|bajra|bhajani|corn|poha|vermicelli|noodle|pasta|dal|urad|masoor|` +
            'moong|matki|chana|peas|beans|rajma|soy|tomato|brinjal|pav|bread|sev|farsan|papad|turmeric|mustard|hing|masala',
        'Upvas, Upwasachi, Farali, Fasting, Vrat',
        'उपवासाची, उपवासाचे, उपासाचा, उपवास, फराळी',
    ],
];

test('no dish of the base, under any word for a diet in either script, gets what that diet forbids', () => {
    for (const [pattern, english, marathi] of FORBIDDEN) {
        const forbidden = new RegExp(pattern, 'i');
        const asked = DISHES.flatMap(({ name_en, name_mr }) => [
            ...english.split(', ').map((word) => ({ name_en: `${word} ${name_en}` })),
            ...marathi.split(', ').map((word) => ({ name_mr: `${word} ${name_mr}` })),
            { name_en: `${name_en} (${english.split(', ')[0]})` },
            { name_en, name_mr: `${name_mr} - ${marathi.split(', ')[0]}` },
        ]);
        const answers = asked.map((dish) => ({ dish, lines: linesOf(dish) }));
        assert.deepEqual(
            answers.filter(({ lines }) => lines.some((line) => forbidden.test(line))),
            [],
        );
        assert.ok(answers.filter(({ lines }) => lines.length).length > asked.length / 2, english);
    }
});

test('a dish marked veg gets no meat, and a veg dish of the base stays as it is', () => {
    for (const { name_en, name_mr, veg } of DISHES) {
        for (const name of [{ name_en }, { name_mr }]) {
            if (veg) assert.deepEqual(proposeRecipe({ ...name, veg }), proposeRecipe(name));
            assert.doesNotMatch(linesOf({ ...name, veg: true }).join(), new RegExp(MEAT, 'i'), name_en);
        }
    }
    assert.equal(basisOf('Keema', { veg: true }), 'Veg keema');
    assert.equal(basisOf('Soya keema'), 'Veg keema');
    assert.equal(basisOf('Keema', { veg: false }), 'Mutton keema');
    assert.throws(() => ingredients({ name_en: 'Chicken curry', veg: true }), { code: 'marked_veg' });
});

test('a dish that is usually meat is made of what its name gives', () => {
    for (const [name_en, main] of Object.entries({
        'Veg Keema': 'Cauliflower',
        'Soya keema': 'Soya chunks',
        'पनीर खिमा': 'Paneer',
        'Keema mushroom masala': 'Mushroom',
        'veg lollipop': 'Cauliflower',
        'mushroom 65': 'Mushroom',
        'paneer seekh kabab': 'Paneer',
        'soya rassa': 'Soya chunks',
        'Tomato omelette': 'Besan',
        'Jain pav bhaji': 'Raw banana',
        'उपवासाची मिसळ': 'Sabudana',
        'Farali dosa': 'Bhagar',
    })) {
        const lines = linesOf({ name_en });
        assert.ok(lines.includes(main), `${name_en}: ${lines}`);
        assert.doesNotMatch(lines.join(), new RegExp(MEAT, 'i'), name_en);
    }
});

test('meat stays where the name asks for it, and a dish with nothing left gets no recipe', () => {
    for (const name_en of [
        'Chicken manchurian',
        'Keema matar',
        'Veg pulao + chicken curry',
        'Non-veg chicken biryani',
    ]) {
        assert.match(linesOf({ name_en }).join(), /Chicken|Mutton/, name_en);
    }
    for (const name of ['Jain gajar halwa', 'Jain kanda bhajji', 'Upvas chole'])
        assert.equal(basisOf(name), undefined, name);
});
