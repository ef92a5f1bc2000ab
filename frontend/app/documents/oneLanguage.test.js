import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordsFrom } from '@catering/domain/records/recordSet.js';
import { businessFields } from '@catering/domain/rules/business.js';
import { kiranaOf } from '@catering/domain/rules/kirana.js';
import { translationId } from '@catering/domain/rules/translations.js';
import { otherName } from '@catering/domain/values/food/otherName.js';
import { assertSays } from '../../../tests/support/assertSays.js';
import { languageKit } from '../i18n/languageKit.js';
import { customerStatementPaper } from './customerStatement.js';
import { kiranaPaper, partyKiranaPaper } from './kirana.js';
import { inDigits } from './oneLanguage.js';
import { quotationPaper } from './quotation.js';
import { rateCardPaper } from './rateCard.js';
import { receiptPaper } from './receipt.js';
import { reminderMessage } from './reminder.js';
import { daySheetPaper, sheetPaper } from './sheet.js';
import { statementPaper } from './statement.js';
import { weddingInput } from './wedding.testData.js';

function shoppingPaper(input) {
    const list = kiranaOf(input.records, [input.records.get('booking', 'haldi')]);
    assert.equal(list.toBuy.length, 1);
    return kiranaPaper({ ...input, list: { ...list, days: input.period } });
}

const PAPERS = [
    ...[quotationPaper, statementPaper, receiptPaper, reminderMessage, customerStatementPaper],
    ...[sheetPaper, daySheetPaper, partyKiranaPaper, shoppingPaper],
    ...['packages', 'menu'].map((of) => (input) => rateCardPaper({ ...input, of })),
];

const TYPED = {
    en: {
        ...{
            business: 'Ruchkar Caterers',
            address: '12 Karve Road, Pune',
            person: 'Sunil Patil',
            home: 'Satara 415001',
        },
        ...{ mains: 'Main course', sweets: 'Sweets', dish: 'Paneer 65', offer: 'Silver Thali', rice: 'Basmati rice' },
        ...{ haldi: 'Haldi', sangeet: 'Sangeet', venue: 'Shubham Hall 2', line: 'Chaat counter', extra: 'Tempo' },
        ...{ role: 'Cook', duty: 'Tandoor', note: 'Less chilli' },
    },
    mr: {
        ...{ business: 'रुचकर केटरर्स', address: '१२ कर्वे रोड, पुणे', person: 'सुनील पाटील', home: 'सातारा ४१५००१' },
        ...{ mains: 'भाज्या', sweets: 'गोड पदार्थ', dish: 'पनीर ६५', offer: 'सिल्व्हर थाळी', rice: 'बासमती तांदूळ' },
        ...{ haldi: 'हळद', sangeet: 'संगीत', venue: 'शुभम हॉल २', line: 'चाट काउंटर', extra: 'टेम्पो' },
        ...{ role: 'आचारी', duty: 'तंदूर', note: 'तिखट कमी' },
    },
};
const OTHER = { en: 'mr', mr: 'en' };
const CODES = /[A-Z]{3}-\d{4}|27AAAAA0000A1Z2|11500000000001|ruchkar@bank|UPI/g;
const FOREIGN = { en: /[\u0900-\u097f]+/g, mr: /[a-z0-9]+/gi };

/** An account with something of every kind that a paper prints, all typed in one script. */
function accountTypedIn(script) {
    const words = TYPED[script];
    const named = (id, text, more, english = 'name_en') => ({
        id,
        [script === 'en' ? english : 'name_mr']: text,
        ...more,
    });
    const shared = { customer_id: 'customer', occasion_id: 'haldi', event_date: '2027-05-09', venue: words.venue };
    const terms = { ...shared, headcount: 300, package_id: 'offer', package_price: 450, tax_rate: 5 };
    const entry = { booking_id: 'sangeet', date: '2027-04-01', amount: 500.5 };
    return {
        settings: [
            {
                ...{ id: 'settings', business_name: words.business, business_address: words.address },
                ...{ business_phone: '9100000009', upi_id: 'ruchkar@bank', gstin: '27AAAAA0000A1Z2' },
                ...{
                    fssai: '11500000000001',
                    tax_rate: 5,
                    terms: languageKit({ language: script }).t('business.usualTerms'),
                },
            },
        ],
        customer: [{ id: 'customer', name: words.person, phone: '9100000001', address: words.home }],
        category: [named('mains', words.mains), named('sweets', words.sweets)],
        menu_item: [named('dish', words.dish, { category_id: 'mains', veg: false, price_per_plate: 90 })],
        package: [named('offer', words.offer, { price_per_plate: 450 }, 'name')],
        package_choice: [{ id: 'choice', package_id: 'offer', category_id: 'mains', count: 2 }],
        ingredient: [named('rice', words.rice, { unit: 'kg' })],
        recipe_line: [{ id: 'recipe', menu_item_id: 'dish', ingredient_id: 'rice', qty_per_100: 12 }],
        booking: [
            { ...terms, id: 'haldi', function_name: words.haldi, start_time: '09:00' },
            {
                ...{ ...terms, id: 'sangeet', function_name: words.sangeet, status: 'confirmed', plates_served: 320 },
                ...{ extra_charges: 900, extra_note: words.extra, discount: 100, kitchen_note: words.note },
                ...{ party_brings_kirana: true, next_due_on: '2027-05-01', next_due_amount: 5000 },
            },
        ],
        booking_item: ['haldi', 'sangeet'].map((id) => ({ id, booking_id: id, menu_item_id: 'dish' })),
        booking_line: [named('line', words.line, { booking_id: 'sangeet', unit: 'kg', qty: 2.5, rate: 900 })],
        customer_payment: [{ ...entry, id: 'payment' }],
        booking_adjustment: ['tds', 'let_go'].map((kind) => ({ ...entry, id: kind, kind })),
        staff: ['cook', 'helper'].map((id) => ({ id, name: words.person, role: words.role, phone: '9100000004' })),
        staff_assignment: [
            { id: 'cooking', booking_id: 'sangeet', staff_id: 'cook' },
            { id: 'helping', booking_id: 'sangeet', staff_id: 'helper', duty: words.duty },
        ],
    };
}

function papersOf(rows, language) {
    const records = recordsFrom(rows);
    const input = {
        ...{ records, kit: languageKit({ language, digits: 'devanagari' }), today: '2027-04-10', day: '2027-05-09' },
        ...{ booking: records.get('booking', 'sangeet'), payment: records.get('customer_payment', 'payment') },
        ...{ customer: records.get('customer', 'customer'), period: { from: '2027-04-01', to: '2027-05-31' } },
    };
    return PAPERS.map((paper) => paper(input));
}

/** Does what each paper asks for: takes the offered names and the usual terms, and translates the one sentence. */
function acceptOffers(rows, language) {
    for (const { foreign } of papersOf(rows, language)) {
        for (const table of ['category', 'menu_item', 'package', 'ingredient']) {
            const [english, marathi] = [table === 'package' ? 'name' : 'name_en', 'name_mr'];
            const [from, to] = language === 'mr' ? [english, marathi] : [marathi, english];
            rows[table] = rows[table].map((row) =>
                foreign.menuIds.includes(row.id) ? { ...row, [to]: otherName(row[from], table) } : row,
            );
        }
        for (const { typed, isName } of foreign.texts) {
            const other = isName ? otherName(typed, 'booking_line') : TYPED[language].note;
            const id = translationId(typed);
            rows.translation = [...(rows.translation ?? []).filter((row) => row.id !== id), { id, typed, other }];
        }
    }
    const [settings] = rows.settings;
    const offered = {
        business_name_other: otherName(settings.business_name),
        business_address_other: otherName(settings.business_address),
        terms_other: languageKit({ language }).t('business.usualTerms'),
    };
    rows.settings = [{ ...settings, ...businessFields({ ...settings, ...offered }, offered, OTHER[language]) }];
}

const printed = (html = '') => html.replace(/<style>.*<\/style>/s, '').replace(/<[^>]+>|&[#\w]+;/g, ' ');

for (const script of ['en', 'mr']) {
    test(`an account typed wholly in '${script}' makes every paper wholly in either language`, () => {
        const rows = accountTypedIn(script);
        const asksFor = ({ foreign }) => foreign.hasBusiness || foreign.menuIds.length + foreign.texts.length > 0;
        assert.equal(papersOf(rows, script).some(asksFor), false);
        assert.equal(papersOf(rows, OTHER[script]).every(asksFor), true);

        acceptOffers(rows, OTHER[script]);
        for (const language of ['en', 'mr']) {
            for (const { text, html, foreign } of papersOf(rows, language)) {
                const words = (text + printed(html)).replaceAll(TYPED[script].person, '').replace(CODES, '');
                assert.equal(words.match(FOREIGN[language]), null, text);
                assert.deepEqual([foreign.menuIds, foreign.hasBusiness], [[], false]);
                assert.doesNotMatch(text + printed(html), /\d Apr\b|एप्रि(?!ल)/);
            }
        }
    });
}

test("an English paper has 0-9 even in a person's name", () => {
    const rows = accountTypedIn('mr');
    rows.customer[0].name = 'पाटील (वॉर्ड १२)';
    const papers = papersOf(rows, 'en');
    assertSays(papers[0].text, 'पाटील (वॉर्ड 12)');
    for (const { text, html, name } of papers) assert.doesNotMatch(text + printed(html) + name, /[०-९]/);
});

test('a code within Marathi text keeps its digits', () => {
    const kit = languageKit({ language: 'mr', digits: 'devanagari' });
    assert.equal(
        inDigits(kit, '50% रक्कम shree12@bank किंवा SBIN0001234 वर'),
        '५०% रक्कम shree12@bank किंवा SBIN0001234 वर',
    );
    assert.equal(inDigits(kit, 'Cheque 004512'), 'Cheque 004512');
});

test('a letter that a keyboard built from parts prints whole', () => {
    const { text, html, name } = quotationPaper(
        weddingInput({}, (rows) => (rows.customer[0].name = 'अ\u0945ड. पाटील')),
    );
    for (const form of [text, html, name]) assertSays(form, 'ॲड. पाटील');
});
