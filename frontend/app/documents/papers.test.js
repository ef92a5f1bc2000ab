import assert from 'node:assert/strict';
import { test } from 'node:test';
import { quotationPaper } from './quotation.js';
import { receiptPaper } from './receipt.js';
import { reminderText } from './reminder.js';
import { statementPaper } from './statement.js';
import { weddingInput } from './wedding.testData.js';

const PAPERS = [quotationPaper, statementPaper, receiptPaper];

function assertSays(text, ...parts) {
    for (const part of parts) assert.ok(text.includes(part), `"${part}" is not in:\n${text}`);
}

const paying = (amount) => (rows) =>
    rows.customer_payment.push({ id: 'more', booking_id: 'haldi', date: '2027-04-05', amount });

const cancelAll = (rows) => rows.booking.forEach((booking) => (booking.status = 'cancelled'));

test('one quotation covers the whole occasion, from any of its functions', () => {
    const input = weddingInput();
    const { text, html } = quotationPaper(input);
    assertSays(
        text,
        '*श्री अन्नपूर्णा केटरर्स*\n12 Karve Road\nPune 411004\nPhone: 91000 00009',
        'Sunday, 9 May 2027, 12:35 PM · 500 guests',
        '• Mains: Mutton (non-veg), Paneer masala\n• Sweets: श्रीखंड',
        'Food (500 plates × ₹400): ₹2,00,000\nExtra charges (Transport): ₹5,000\nDiscount: −₹5,000',
        '*Total: ₹3,10,000*',
        'Three Lakh Ten Thousand Rupees Only',
        'Half in advance.',
    );
    assertSays(html, '₹3,10,000', 'Three Lakh Ten Thousand Rupees Only');
    assert.equal(quotationPaper({ ...input, booking: input.records.get('booking', 'haldi') }).text, text);
});

test('a cancelled function leaves the quotation, and a cancelled occasion has none', () => {
    const { text } = quotationPaper(weddingInput({}, (rows) => (rows.booking[0].status = 'cancelled')));
    assertSays(text, '*Total: ₹2,80,000*');
    assert.doesNotMatch(text, /हळद/);
    assert.equal(quotationPaper(weddingInput({}, cancelAll)), null);
});

test('a statement counts confirmed functions and unvoided payments', () => {
    const { text } = statementPaper(weddingInput());
    assertSays(
        text,
        '1 Apr 2027 (UPI): ₹1,00,000',
        'Event (10 May 2027): Not confirmed yet',
        '*Balance due: ₹1,30,000*',
    );
    assert.doesNotMatch(text, /7,777/);
});

test('a statement says when all is paid, when a refund is due, and what a cancellation kept', () => {
    const statement = (edit) => statementPaper(weddingInput({}, edit)).text;
    assertSays(statement(paying(130000)), '*Fully paid, balance: ₹0*');
    assert.doesNotMatch(statement(paying(136000)), /Refund due/);
    assertSays(statement(paying(216000)), '*Refund due to you: ₹6,000*');
    const cancelled = statement((rows) => [cancelAll, paying(-80000)].forEach((edit) => edit(rows)));
    assertSays(cancelled, '(Refund, Cash): −₹80,000', '*Kept on cancelling: ₹20,000*');
    assert.doesNotMatch(cancelled, /Balance due/);
});

test('a receipt is dated as its payment, a refund says so, and a voided payment has none', () => {
    const input = weddingInput({}, paying(-500));
    const receipt = (id) => receiptPaper({ ...input, payment: input.records.get('customer_payment', id) });
    assertSays(receipt('advance').text, 'Date: 1 Apr 2027', 'Amount received (UPI): ₹1,00,000', 'One Lakh Rupees Only');
    assertSays(receipt('more').text, '*Refund receipt*', 'Amount refunded (Cash): ₹500', 'Balance due: ₹1,30,500');
    assert.equal(receipt('slip'), null);
});

test('a reminder asks for the balance, and only when one is owed', () => {
    assertSays(reminderText(weddingInput()), 'Namaskar Sunil Patil,', 'that ₹1,30,000 remains', '91000 00009');
    assertSays(reminderText(weddingInput({ language: 'mr' })), 'आपल्या बुकिंगचे ₹1,30,000 बाकी आहेत.');
    const onlyQuoted = (rows) => {
        rows.customer_payment = [];
        rows.booking.forEach((booking) => (booking.status = 'enquiry'));
    };
    for (const edit of [paying(130000), cancelAll, onlyQuoted])
        assert.equal(reminderText(weddingInput({}, edit)), null);
});

test('Marathi papers use the chosen digits and leave typed text alone', () => {
    const { text, html } = quotationPaper(weddingInput({ language: 'mr', digits: 'devanagari' }));
    assertSays(text, 'रविवार, ९ मे २०२७, दुपारी १२:३५', '₹३,१०,०००', 'अक्षरी: तीन लाख दहा हजार रुपये फक्त', 'Pune 411004');
    assertSays(html, '<html lang="mr">');
});

test('typed text stays text in every field of every paper', () => {
    const typed = '<b>A&B</b>';
    const input = weddingInput({}, (rows) => {
        Object.assign(rows.settings[0], { business_name: typed, business_address: typed, terms: typed });
        for (const row of [...rows.category, ...rows.menu_item]) row.name_en = typed;
        for (const row of rows.booking) Object.assign(row, { venue: typed, function_name: typed, extra_note: typed });
        rows.customer[0].name = typed;
        rows.customer_payment[0].note = typed;
    });
    for (const { text, html } of PAPERS.map((paper) => paper(input))) {
        assert.doesNotMatch(html, /<b>|A&B/);
        assert.equal(html.split('&lt;b&gt;A&amp;B&lt;/b&gt;').length, text.split(typed).length);
    }
});

test("no paper shows the owner's notes, or a gap where Settings is empty", () => {
    for (const language of ['en', 'mr']) {
        const input = weddingInput({ language }, (rows) => (rows.settings = []));
        for (const { text, html } of PAPERS.map((paper) => paper(input))) {
            assert.doesNotMatch(text + html, /Private|null|undefined|false|papers\.|Terms|Phone/);
            assert.doesNotMatch(text, /\n\n\n|^\n/);
        }
    }
});
