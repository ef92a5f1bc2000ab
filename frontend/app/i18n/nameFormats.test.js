import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchIn } from '@catering/domain/values/search.js';
import { languageKit } from './languageKit.js';
import { LANGUAGE_PACKS } from './languages.js';

const KITS = [languageKit({ language: 'en' }), languageKit({ language: 'mr' })];
const OFFERED = Object.keys(LANGUAGE_PACKS.en.strings).filter((key) => key.startsWith('offered.'));

test('an offered word, stored in either language, shows in the other and is found by it', () => {
    for (const [stored, shown] of [KITS, [...KITS].reverse()]) {
        for (const key of OFFERED) {
            assert.equal(shown.format.offered(stored.t(key)), shown.t(key));
            assert.deepEqual(
                searchIn([stored.t(key)], shown.t(key), String),
                [stored.t(key)],
                `add ${key} to words/people.js`,
            );
        }
    }
});
