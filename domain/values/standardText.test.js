import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readPhone } from './phone.js';
import { plainWords } from './plainText.js';
import { standardText } from './standardText.js';
import { readNumber } from './typedNumber.js';

const ENCODINGS = {
    'ॲड.': ['अ\u0945ड.', 'अ\u200d\u0945ड.', 'अ\u200c\u0945ड.', 'ऍड.', 'ए\u0945ड.'],
    ऑर्डर: ['अ\u0949र्डर', 'आ\u0945र्डर', 'अ\u093e\u0945र्डर'],
    ओंकार: ['अ\u094bंकार', 'आ\u0947ंकार', 'अ\u093e\u0947ंकार'],
    औंध: ['अ\u094cंध', 'आ\u0948ंध'],
    आई: ['अ\u093eर्इ', 'आअ\u0940'],
    ऐवज: ['ए\u0947वज'],
    हॉल: ['ह\u093e\u0945ल'],
    जोशी: ['ज\u093e\u0947शी', 'जोश\u0940\u0940'],
    बँक: ['ब\u0945\u0902क'],
    अँड: ['अ\u0945\u0902ड', 'ॲ\u0902ड'],
    काँग्रेस: ['क\u0949\u0902ग्रेस'],
    कांदा: ['क\u0902\u093eदा'],
    कऱ्हाडे: ['कर्\u200dहाडे', 'कर\u093c्हाडे'],
};

test('every usual encoding of a letter is drawn as one, and matches it', () => {
    for (const [standard, others] of Object.entries(ENCODINGS)) {
        for (const typed of [standard, ...others]) {
            assert.equal(standardText(typed), standard);
            assert.deepEqual(plainWords(typed), plainWords(standard));
        }
    }
});

test('other text stays as typed, with the joiners that choose a shape', () => {
    for (const text of ['Café  "A&B"', '👩\u200d🍳', 'क्\u200dष', 'सर्व्हर', 'दुःख'])
        assert.equal(standardText(text), text);
});

test('no invisible character changes a number, wherever it stands', () => {
    const invisible = [
        0, 0xad, 0x34f, 0x61c, 0x180e, 0x200b, 0x200f, 0x202c, 0x2060, 0x2800, 0x3164, 0xfe0f, 0xfeff, 0xe0100,
    ];
    for (const mark of invisible.map((code) => String.fromCodePoint(code))) {
        const everywhere = (text) => [...text, ''].map((_, at) => text.slice(0, at) + mark + text.slice(at));
        for (const typed of everywhere('+91 91000 00001')) assert.equal(readPhone(typed), '9100000001');
        for (const typed of everywhere('₹1,250.50')) assert.deepEqual(readNumber(typed, 'money'), { value: 1250.5 });
    }
});
