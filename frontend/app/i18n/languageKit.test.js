import assert from 'node:assert/strict';
import { test } from 'node:test';
import Refusal from '@catering/domain/records/Refusal.js';
import * as choices from '@catering/domain/records/choices.js';
import { TABLE_NAMES } from '@catering/domain/records/tables.js';
import { languageKit } from './languageKit.js';
import { fillPlaceholders } from './placeholders.js';

// Every test here runs as on a phone with no Intl data.
globalThis.Intl = {};

const en = languageKit({ language: 'en' });
const mr = languageKit({ language: 'mr' });
const devanagari = languageKit({ language: 'mr', digits: 'devanagari' });

const CASES = [
    ['money', [1125000], '₹11,25,000', '₹11,25,000'],
    ['money', [33296.67], '₹33,296.67', '₹33,296.67'],
    ['money', [999999999.9], '₹99,99,99,999.90', '₹99,99,99,999.90'],
    ['money', [-500], '−₹500', '−₹500'],
    ['money', [-0], '₹0', '₹0'],
    [
        'moneyInWords',
        [125500],
        'One Lakh Twenty Five Thousand Five Hundred Rupees Only',
        'एक लाख पंचवीस हजार पाचशे रुपये फक्त',
    ],
    ['moneyInWords', [200.5], 'Two Hundred Rupees and Fifty Paise Only', 'दोनशे रुपये आणि पन्नास पैसे फक्त'],
    ['moneyInWords', [1100], 'One Thousand One Hundred Rupees Only', 'एक हजार एकशे रुपये फक्त'],
    ['moneyInWords', [100], 'One Hundred Rupees Only', 'शंभर रुपये फक्त'],
    ['moneyInWords', [1], 'One Rupee Only', 'एक रुपया फक्त'],
    ['moneyInWords', [0], 'Zero Rupees Only', 'शून्य रुपये फक्त'],
    ['moneyInWords', [-20000000], 'Minus Two Crore Rupees Only', 'वजा दोन कोटी रुपये फक्त'],
    ['number', [10000], '10,000', '10,000'],
    ['quantity', [42, 'kg'], '42.0 kg', '42.0 किलो'],
    ['quantity', [-12, 'kg'], '−12.0 kg', '−12.0 किलो'],
    ['quantity', [0.125, 'L'], '0.125 L', '0.125 लिटर'],
    ['quantity', [0.005, 'kg'], '5 g', '5 ग्रॅम'],
    ['quantity', [1500, 'pcs'], '1,500 pcs', '1,500 नग'],
    ['day', ['2027-05-09'], '9 May 2027', '9 मे 2027'],
    ['longDay', ['2027-09-01'], '1 September 2027', '1 सप्टेंबर 2027'],
    ['currency', ['Rs.'], 'Rs.', 'रु.'],
    ['offered', ['आचारी'], 'Cook', 'आचारी'],
    ['offered', ['helper '], 'helper ', 'मदतनीस'],
    ['offered', ['तंदूरवाला'], 'तंदूरवाला', 'तंदूरवाला'],
    ['eventName', [{ function_name: 'हळद' }], 'Haldi', 'हळद'],
    ['eventName', [{ function_name: 'Wedding lunch' }], 'Wedding lunch', 'लग्नाचे जेवण'],
    ['name', [{ name_en: 'Main course' }], 'Main course', 'मुख्य जेवण'],
    ['name', [{ name: 'Staff wages' }], 'Staff wages', 'कामगारांची मजुरी'],
    ['name', [{ name_en: 'Chicken ६५', name_mr: 'चिकन 65' }], 'Chicken 65', 'चिकन 65'],
    ['fullDay', ['2027-02-01'], 'Monday, 1 February 2027', 'सोमवार, 1 फेब्रुवारी 2027'],
    ['shortDay', ['2027-05-09'], 'Sun, 9 May', 'रवि, 9 मे'],
    ['relativeDay', ['2027-01-01', '2026-12-31'], 'Tomorrow', 'उद्या'],
    ['relativeDay', ['2027-05-09', '2027-05-09'], 'Today', 'आज'],
    ['relativeDay', ['2027-05-08', '2027-05-09'], 'Yesterday', 'काल'],
    ['relativeDay', ['2027-05-11', '2027-05-09'], 'Tue, 11 May', 'मंगळ, 11 मे'],
    ['relativeDay', ['2028-05-11', '2027-05-09'], '11 May 2028', '11 मे 2028'],
    ['month', ['2027-12'], 'December 2027', 'डिसेंबर 2027'],
    ['shortMonth', ['2027-12'], 'Dec', 'डिसें'],
    ['weekday', [0], 'Sun', 'रवि'],
    ['time', ['00:05'], '12:05 AM', 'रात्री 12:05'],
    ['time', ['04:00'], '4:00 AM', 'पहाटे 4:00'],
    ['time', ['11:59'], '11:59 AM', 'सकाळी 11:59'],
    ['time', ['12:00'], '12:00 PM', 'दुपारी 12:00'],
    ['time', ['19:30'], '7:30 PM', 'संध्याकाळी 7:30'],
    ['time', ['21:00'], '9:00 PM', 'रात्री 9:00'],
    ['moment', [new Date(2027, 5, 1, 0, 30).toISOString()], '1 Jun 2027, 12:30 AM', '1 जून 2027, रात्री 12:30'],
    ['phone', ['9100000001'], '91000 00001', '91000 00001'],
    ['list', [['a', 'b', 'c']], 'a, b and c', 'a, b आणि c'],
    ['name', [{ name_en: 'Rice', name_mr: 'भात' }], 'Rice', 'भात'],
    ['name', [{ name_en: null, name_mr: 'श्रीखंड' }], 'श्रीखंड', 'श्रीखंड'],
    ['name', [{ name: 'Gold', name_mr: '' }], 'Gold', 'Gold'],
];

for (const [name, input, english, marathi] of CASES) {
    test(`format.${name} writes ${english}`, () => {
        assert.deepEqual([en.format[name](...input), mr.format[name](...input)], [english, marathi]);
    });
}

test('Devanagari digits reach every format', () => {
    for (const [name, input] of CASES) assert.doesNotMatch(devanagari.format[name](...input), /[0-9]/, name);
    assert.equal(devanagari.format.money(125000.5), '₹१,२५,०००.५०');
});

test('English never has Devanagari digits, whatever the owner chose for Marathi', () => {
    assert.equal(languageKit({ language: 'en', digits: 'devanagari' }), en);
});

test('an absent value is blank', () => {
    for (const write of Object.values(en.format)) assert.deepEqual([write(null), write(undefined)], ['', '']);
});

test('Rs. is written in the language and stays beside its amount', () => {
    assert.equal(languageKit({ currency_symbol: 'Rs.' }).format.money(-500), '−Rs.\u00a0500');
    assert.equal(languageKit({ language: 'mr', currency_symbol: 'Rs.' }).format.money(500), 'रु.\u00a0500');
});

test('only exactly one is singular', () => {
    const counted = [0, 1, 1.5, 3000].map((count) => en.t('tableCount.booking', { count }));
    assert.deepEqual(counted, ['0 bookings', '1 booking', '1.5 bookings', '3,000 bookings']);
    assert.equal(mr.t('tableCount.stock_move', { count: 2 }), '2 साठ्याच्या नोंदी');
});

test('typed text is inserted exactly as typed', () => {
    const name = '<b>A&B</b> Hall 2 {{amount, money}} $t(status.enquiry) $&';
    assert.equal(
        fillPlaceholders(
            '{{name}}: 100 ताटे, {{amount, money}}, {{line2}}',
            { name, amount: 5, line2: 7 },
            devanagari.format,
        ),
        `${name}: १०० ताटे, ₹५, ७`,
    );
    assert.equal(devanagari.t('format.list', { others: '{{last}}', last: name, lng: 'en' }), `{{last}} आणि ${name}`);
});

test('an error gives its own sentence, or a general one', () => {
    mr.i18n.addResource('mr', 'translation', 'errors.for_this_test', '{{amount, money}} जास्त', { keySeparator: false });
    assert.equal(mr.errorText(new Refusal('for_this_test', { values: { amount: 20000 } })), '₹20,000 जास्त');
    assert.equal(mr.errorText({ code: 'ENOSPC' }), 'काहीतरी चुकले. पुन्हा प्रयत्न करा.');
    assert.equal(en.errorText(new TypeError('secret detail')), 'Something went wrong. Please try again.');
    assert.equal(en.errorText(undefined), '');
});

test('every choice and table has its label in every language', () => {
    const labelled = {
        status: choices.STATUSES,
        eventType: choices.EVENT_TYPES,
        mode: choices.PAYMENT_MODES,
        unit: choices.UNITS,
        theme: choices.THEMES,
        table: TABLE_NAMES,
        tableCount: TABLE_NAMES,
    };
    const keys = Object.entries(labelled).flatMap(([prefix, names]) => names.map((name) => `${prefix}.${name}`));
    for (const language of choices.LANGUAGES) {
        const { t } = languageKit({ language });
        assert.deepEqual(
            keys.filter((key) => t(key, { count: 2 }) === key),
            [],
        );
    }
});
