import assert from 'node:assert/strict';
import { test } from 'node:test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { assertSays } from '../../../tests/support/assertSays.js';
import { customerStatementPaper } from './customerStatement.js';
import { quotationPaper } from './quotation.js';
import { rateCardPaper } from './rateCard.js';
import { receiptPaper } from './receipt.js';
import { reminderMessage } from './reminder.js';
import { daySheetPaper, sheetPaper } from './sheet.js';
import { statementPaper } from './statement.js';
import { companyLunches, lunchAlone, mixedOrder, weddingInput } from './wedding.testData.js';

const PAPERS = [
    quotationPaper,
    statementPaper,
    receiptPaper,
    customerStatementPaper,
    sheetPaper,
    daySheetPaper,
    (input) => rateCardPaper({ ...input, of: 'menu' }),
];

const reminderText = (input) => reminderMessage(input)?.text ?? null;

const paying = (amount) => (rows) =>
    rows.customer_payment.push({ id: 'more', booking_id: 'haldi', date: '2027-04-05', amount });

const cancelAll = (rows) => rows.booking.forEach((booking) => (booking.status = 'cancelled'));

test('one quotation covers the whole occasion, from any of its functions', () => {
    const input = weddingInput();
    const { text, html } = quotationPaper(input);
    assertSays(
        text,
        '*श्री अन्नपूर्णा केटरर्स*\n12 Karve Road\nPune 411004\nPhone: 91000 00009',
        'Wedding (Sunday, 9 May 2027, 12:35 PM · 500 guests): ₹2,00,000',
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
    assert.doesNotMatch(text, /Haldi/);
    assert.equal(quotationPaper(weddingInput({}, cancelAll)), null);
});

test('a statement counts confirmed functions and unvoided payments', () => {
    const { text } = statementPaper(weddingInput());
    assertSays(
        text,
        '1 April 2027 (UPI): ₹1,00,000',
        'Event (Monday, 10 May 2027 · 200 guests): Not confirmed yet',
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
    assertSays(
        receipt('advance').text,
        'Date: 1 April 2027',
        'Amount received (UPI): ₹1,00,000',
        'One Lakh Rupees Only',
    );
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
    const typed = '<i>A&B</i>';
    const input = weddingInput({}, (rows) => {
        Object.assign(rows.settings[0], { business_name: typed, business_address: typed, terms: typed });
        for (const row of [...rows.category, ...rows.menu_item]) row.name_en = typed;
        for (const row of rows.booking) Object.assign(row, { venue: typed, function_name: typed, extra_note: typed });
        rows.customer[0].name = typed;
        rows.customer_payment[0].note = typed;
    });
    for (const { text, html } of PAPERS.map((paper) => paper(input))) {
        assert.doesNotMatch(html, /<i>|A&B/);
        assert.equal(html.split('&lt;i&gt;A&amp;B&lt;/i&gt;').length, text.split(typed).length);
    }
});

test("no paper shows the owner's notes, or a gap where Settings is empty", () => {
    for (const language of ['en', 'mr']) {
        const input = weddingInput({ language }, (rows) => (rows.settings = []));
        for (const { text, html } of PAPERS.map((paper) => paper(input))) {
            assert.doesNotMatch(text + html, /Private|null|undefined|false|papers\.|Terms|91000 00009|UPI:|NaN/);
            assert.doesNotMatch(text, /\n\n\n|^\n|\(\)|: \n/);
        }
    }
});

test('a quotation gives its total before any menu, and each venue once', () => {
    const atOneHall = (rows) => rows.booking.forEach((booking) => (booking.venue = 'Shubham Hall'));
    const { text } = quotationPaper(weddingInput({}, atOneHall));
    assert.ok(text.indexOf('*Total: ') < text.indexOf('Paneer masala'));
    assert.equal(text.split('Shubham Hall').length, 2);
    const apart = quotationPaper(weddingInput({}, atOneHall, (rows) => (rows.booking[0].venue = 'At home'))).text;
    assertSays(apart, 'Venue (Haldi): At home\nVenue (Wedding and Event): Shubham Hall');
});

test('a quotation is valid for the days set, never past the event, and has no limit once all is confirmed', () => {
    const validity = (today, ...edits) =>
        /Valid until: (.*)/.exec(quotationPaper({ ...weddingInput({}, ...edits), today }).text)?.[1];
    assert.equal(validity('2027-04-10'), '25 April 2027');
    assert.equal(
        validity('2027-04-10', (rows) => (rows.settings[0].quotation_days = 7)),
        '17 April 2027',
    );
    assert.equal(validity('2027-05-01'), '10 May 2027');
    assert.equal(validity('2027-04-10', lunchAlone), undefined);
});

test('a receipt calls money beyond the confirmed functions paid towards the undecided one', () => {
    const { text } = receiptPaper(weddingInput({}, paying(146000)));
    assertSays(text, 'paid towards Event: ₹16,000', 'Amount received (UPI): ₹1,00,000');
    assert.doesNotMatch(text, /refund/i);
});

test("a statement has the lines, GST, both parties' codes, TDS and what was let go", () => {
    const { text } = statementPaper(
        weddingInput({}, mixedOrder, lunchAlone, (rows) => {
            Object.assign(rows.customer[0], { gstin: '27BBBBB0000B1ZT', address: '4 Station Road, Satara' });
            const entry = { booking_id: 'lunch', date: '2027-04-09' };
            rows.customer_payment = [{ ...entry, id: 'paid', amount: 159000, mode: 'bank' }];
            rows.booking_adjustment = [
                { ...entry, id: 'tds', kind: 'tds', amount: 3100, note: 'Private' },
                { ...entry, id: 'rest', kind: 'let_go', amount: 650 },
                { ...entry, id: 'slip', kind: 'let_go', amount: 777, voided_at: '2027-04-09T10:00:00Z' },
            ];
        }),
    );
    assertSays(
        text,
        'GSTIN: 27AAAAA0000A1Z2\nFSSAI No.: 11500000000001',
        'Customer: Sunil Patil\n4 Station Road, Satara\nPhone: 91000 00001\nGSTIN: 27BBBBB0000B1ZT',
        'Children (30 guests × ₹225): ₹6,750\nMutton (80 plates × ₹150): ₹12,000\nBiryani (2.5 kg × ₹900): ₹2,250',
        'Taxable value: ₹1,55,000\nCGST 2.5%: ₹3,875\nSGST 2.5%: ₹3,875\nTotal: ₹1,62,750',
        '9 April 2027 (TDS deducted): ₹3,100',
        '9 April 2027 (Waived): ₹650',
        'balance: ₹0*',
    );
    assert.doesNotMatch(text, /777|Private|Pay by UPI/);
});

test('a statement keeps the agreed and the served plates', () => {
    const served = (count) =>
        statementPaper(weddingInput({}, lunchAlone, (rows) => (rows.booking[0].plates_served = count))).text;
    assert.match(served(540), /540 plates × ₹400.*500 agreed, 540 served.*: ₹2,16,000/);
    assert.match(served(480), /500 plates × ₹400.*500 agreed, 480 served.*: ₹2,00,000/);
});

test('papers that ask for money give the UPI ID and the next instalment', () => {
    const input = weddingInput({}, mixedOrder, (rows) =>
        Object.assign(rows.booking[1], { next_due_on: '2027-05-01', next_due_amount: 50000 }),
    );
    for (const paper of [quotationPaper, statementPaper])
        assertSays(paper(input).text, 'Pay by UPI: annapurna@bank', 'Next instalment: ₹50,000 by 1 May 2027');
    assertSays(receiptPaper(input).text, 'Next instalment: ₹50,000', 'FSSAI No.: 11500000000001');
    assertSays(reminderText(input), 'Pay by UPI: annapurna@bank', '₹50,000 for your booking, due on 1 May 2027');
});

test("the PDF's QR code decodes to the UPI link, with no amount", async () => {
    for (const [name, payee] of [
        ['A&B Caterers', 'A%20B%20Caterers'],
        ['श्री केटरर्स', 'annapurna'],
    ]) {
        const { html } = statementPaper(
            weddingInput({}, mixedOrder, (rows) => (rows.settings[0].business_name = name)),
        );
        const picture = sharp(Buffer.from(/<svg.*<\/svg>/s.exec(html)[0])).resize(200, 200);
        const pixels = new Uint8ClampedArray(await picture.ensureAlpha().raw().toBuffer());
        assert.equal(jsQR(pixels, 200, 200).data, `upi://pay?pa=annapurna@bank&pn=${payee}&cu=INR`);
    }
});

test('a payment for several bookings has one receipt, from any of its parts', () => {
    const input = weddingInput({}, companyLunches);
    const [first, , last] = input.records
        .where('customer_payment', 'batch_id', 'april')
        .map((payment) => receiptPaper({ ...input, payment }).text);
    assert.equal(first, last);
    assertSays(first, 'Amount received (Bank transfer): ₹30,900', 'TDS deducted: ₹600', 'due on all bookings: ₹0');
    assert.match(first, /1 April 2027 .*: ₹10,500\n2 April 2027 .*: ₹10,500\n5 April 2027 .*: ₹9,900/);
});

test('an old balance has a statement and a reminder with no plates, and no quotation or sheet', () => {
    const input = weddingInput({}, (rows) => {
        const old = { old_balance: true, status: 'completed', headcount: 1, manual_total: 12500 };
        rows.booking = [{ id: 'lunch', customer_id: 'patil', event_date: '2026-12-31', ...old }];
        rows.booking_item = [];
        rows.customer_payment = [{ id: 'advance', booking_id: 'lunch', date: '2027-04-01', amount: 2500 }];
    });
    for (const paper of [statementPaper, receiptPaper, reminderMessage, customerStatementPaper]) {
        assertSays(paper(input).text, '*Balance due: ₹10,000*');
        assert.doesNotMatch(paper(input).text, /guest|plate|Food|Menu|Terms/);
    }
    assert.deepEqual([quotationPaper(input), sheetPaper(input)], [null, null]);
});

test('a quotation and a sheet say what is still to choose', () => {
    const input = weddingInput({}, (rows) => {
        rows.package = [{ id: 'gold', name: 'Gold' }];
        rows.booking[1].package_id = 'gold';
        const choice = (category_id, count) => ({
            id: category_id,
            booking_id: 'lunch',
            package_id: 'gold',
            category_id,
            count,
        });
        rows.booking_choice = [choice('mains', 2), choice('sweets', 3)];
    });
    for (const paper of [quotationPaper, sheetPaper]) assertSays(paper(input).text, 'Still to choose: Sweets (2)');
    const over = { ...input, booking: { ...input.booking, status: 'completed' } };
    assert.doesNotMatch(sheetPaper(over).text, /Still to choose/);
});

test('a package is named even while none of its dishes is chosen', () => {
    const input = weddingInput({}, lunchAlone, (rows) => {
        rows.package = [{ id: 'gold', name: 'Gold' }];
        rows.booking[0].package_id = 'gold';
        rows.booking_item = [];
    });
    assertSays(quotationPaper(input).text, 'Package: Gold');
});
