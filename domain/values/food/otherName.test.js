import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasDevanagari } from '../plainText.js';
import { standardText } from '../standardText.js';
import { nearestWords } from './nearestWords.js';
import { otherName } from './otherName.js';
import { foodWords, isFoodWord } from './vocabulary.js';

function bothWays(table, pairs) {
    for (const [english, marathi] of pairs) {
        assert.deepEqual([otherName(marathi, table), otherName(english, table)], [english, marathi]);
    }
}

test('a dish is offered as a menu card spells it, either way', () =>
    bothWays('menu_item', [
        ['Shev Bhaji', 'शेव भाजी'],
        ['Kanda Bhaji', 'कांदा भजी'],
        ['Veg Kolhapuri', 'व्हेज कोल्हापुरी'],
        ['Cheese Dosa', 'चीज डोसा'],
        ['Paper Dosa', 'पेपर डोसा'],
        ['Butter Naan', 'बटर नान'],
        ['Puran Poli', 'पुरणपोळी'],
        ['Mango Ice Cream', 'मँगो आईस्क्रीम'],
        ['Chicken 65 (Half)', 'चिकन 65 (हाफ)'],
        ['Batata Bhaji', 'बटाटा भाजी'],
        ['Batata Bhajji', 'बटाटा भजी'],
    ]));

test('an ingredient and a heading are translated, where a dish is only spelt', () => {
    bothWays('ingredient', [
        ['Rice', 'तांदूळ'],
        ['Green Chilli', 'हिरवी मिरची'],
    ]);
    bothWays('category', [
        ['Sweets', 'गोड पदार्थ'],
        ['Chinese Starters', 'चायनीज स्टार्टर्स'],
    ]);
    assert.equal(otherName('Jeera Rice'), 'जिरा राईस');
});

test('a word is known however it is cased, spelt, joined or shortened', () => {
    assert.deepEqual(
        ['SPL. PANNEER  tikkaa', 'dalfry', 'Hot & Sour', 'VIP Package B', 'अ\u0945पल ज्युस ६५', ' '].map((name) =>
            otherName(name),
        ),
        ['स्पेशल पनीर टिक्का', 'दाल फ्राय', 'हॉट अँड सोर', 'व्हीआयपी पॅकेज बी', 'Apple Juice 65', ''],
    );
});

test('the Marathi "of" is kept in Marathi, and left out of English', () => {
    assert.deepEqual(
        [otherName('Matkichi Usal'), otherName('मटकीची उसळ'), otherName('दोडक्याची भाजी')],
        ['मटकीची उसळ', 'Matki Usal', 'Dodka Bhaji'],
    );
});

test('any other word goes by its sound, and is not taken for a word that is only like it', () => {
    bothWays('menu_item', [
        ['Sanjog', 'संजोग'],
        ['Kumkum', 'कुमकुम'],
    ]);
    assert.deepEqual(
        ['Twist', 'Crown', 'Chuna'].map((name) => otherName(name)),
        ['ट्विस्ट', 'क्राऊन', 'चुना'],
    );
});

test('an oil is named as a shop names it', () => {
    assert.equal(otherName('Groundnut oil', 'ingredient'), 'शेंगदाणा तेल');
    assert.equal(otherName('खोबरेल तेल', 'ingredient'), 'Coconut Oil');
});

test('a town or a word of an address is spelt as its signboards spell it', () => {
    assert.equal(otherName('12 Sadashiv Peth, Satara 415001'), '12 सदाशिव पेठ, सातारा 415001');
    assert.equal(otherName('शिवाजी चौक, ठाणे पश्चिम'), 'Shivaji Chowk, Thane West');
});

test('nothing of the first script is left, and what is offered needs no mending', () => {
    for (const name of ['Crème brûlée', "Chef's qxzwy", 'Aeiou yyy', 'ॐ ऋषी ज्ञान', 'कऱ्हाडी दुःख', 'Veg थाळी']) {
        const offered = otherName(name);
        assert.doesNotMatch(offered, hasDevanagari(name) ? /[\u0900-\u097f]/ : /\p{Script=Latin}/u);
        assert.equal(standardText(offered), offered);
    }
});

test('every listed spelling is in the standard encoding, and is found', () => {
    const faulty = [...foodWords('en'), ...foodWords('mr')].filter(
        (word) =>
            standardText(word) !== word ||
            !isFoodWord(word) ||
            !hasDevanagari(word) === !hasDevanagari(otherName(word)),
    );
    assert.deepEqual(faulty, []);
});

test('a misread word leads to the nearest food words', () => {
    assert.deepEqual(nearestWords('कोल्हापरी', 1), [{ word: 'कोल्हापुरी', slips: 1 }]);
});
