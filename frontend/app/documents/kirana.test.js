import assert from 'node:assert/strict';
import { test } from 'node:test';
import { kiranaOf } from '@catering/domain/rules/kirana.js';
import { category_id, dish, kitchen, plainDish, rice } from '../../../tests/support/kitchen.js';
import { languageKit } from '../i18n/languageKit.js';
import { kiranaPaper, partyKiranaPaper } from './kirana.js';

const kit = languageKit({ language: 'en' });
const package_id = '00000000-0000-4000-8000-000000000001';

const withGaps = (booking) =>
    kitchen({
        bookings: [{ package_id, package_price: 300, ...booking }],
        more: ([booking_id]) => ({
            package: [{ id: package_id, name: 'Gold' }],
            package_choice: [{ package_id, category_id, count: 4 }],
            booking_item: [{ booking_id, menu_item_id: plainDish }],
            booking_line: [
                { booking_id, unit: 'pcs', qty: 51, rate: 20, name_en: 'Modak' },
                { booking_id, unit: 'kg', qty: 2, rate: 900, menu_item_id: dish, sort: 1 },
            ],
        }),
    });
const GAPS = /This list has nothing for\W+Jeera rice, Modak and Masale bhat\s+\W*Still to choose.*\W+Rice: 2 more/;

test("the owner's list has the shortfall, and names what it leaves out", async () => {
    const { phone, at } = await withGaps();
    const { records } = phone;
    const days = { from: '2027-01-09', to: '2027-02-02' };
    const { text } = kiranaPaper({ records, kit, list: { ...kiranaOf(records, [at()]), days } });
    assert.match(text, /9 January 2027 to 2 February 2027.*Rice: 12.0 kg/s);
    assert.match(text, GAPS);
});

test("a labour-only party's list has all that is needed, whatever the godown holds", async () => {
    const { phone, at } = await withGaps({ party_brings_kirana: true });
    const paperIn = (language) =>
        partyKiranaPaper({ records: phone.records, kit: languageKit({ language }), booking: at() });
    const { text } = paperIn('en');
    assert.deepEqual(paperIn('mr').foreign.menuIds.sort(), [category_id, dish, plainDish, rice].sort());
    assert.match(text, /Patil.*9 May 2027.*350.*Rice: 42.0 kg/s);
    assert.match(text, GAPS);
});
