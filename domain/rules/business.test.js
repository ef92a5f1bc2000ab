import assert from 'node:assert/strict';
import { test } from 'node:test';
import { businessFields, businessIn } from './business.js';

const [ENGLISH, MARATHI] = ['Ruchkar Caterers', 'रुचकर केटरर्स'];

test('each wording is stored by its script, whichever box and language it was typed in', () => {
    for (const language of ['en', 'mr']) {
        for (const [business_name, business_name_other] of [
            [ENGLISH, MARATHI],
            [MARATHI, ENGLISH],
        ]) {
            const stored = businessFields({ business_name, business_name_other }, { business_name_other }, language);
            assert.deepEqual(stored, { business_name: ENGLISH, business_name_mr: MARATHI });
            assert.equal(businessIn(stored, language).business_name, { en: ENGLISH, mr: MARATHI }[language]);
        }
    }
});

test('one wording serves both languages, and a text that was not edited is not written', () => {
    const values = { business_name: null, business_name_other: MARATHI, terms: 'Half in advance', upi_id: 'ab@bank' };
    const stored = businessFields(values, { business_name: null, upi_id: 'ab@bank' }, 'en');
    assert.deepEqual(stored, { business_name: MARATHI, business_name_mr: null, upi_id: 'ab@bank' });
    for (const language of ['en', 'mr']) assert.equal(businessIn(stored, language).business_name, MARATHI);
});
