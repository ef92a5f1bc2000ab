import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { likelyShortfall, spreadPayment } from './settling.js';

const paise = (rupees) => Math.round(rupees * 100);
const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);

test('a spread payment loses no paisa, and reaches a booking only once the older ones are closed', () => {
    const amounts = fc.integer({ min: 1, max: 5_000_000 });
    const holds = (dues, paid, offered, settle) => {
        const settled = Math.min(offered, Math.max(0, sum(dues) - paid));
        const shares = spreadPayment(
            dues.map((due) => ({ due: due / 100 })),
            { amount: paid / 100, settle, settled: settled / 100 },
        );
        const column = (name) => shares.map((share) => paise(share[name]));
        assert.deepEqual([sum(column('paid')), sum(column('settled'))], [paid, settled]);
        assert.ok([...column('paid'), ...column('settled')].every((amount) => amount >= 0));
        const leftOf = (due, at) => Math.min(due, Math.max(0, sum(dues.slice(0, at + 1)) - paid - settled));
        assert.deepEqual(column('left'), dues.map(leftOf));
    };
    const dues = fc.array(amounts, { minLength: 1, maxLength: 8 });
    fc.assert(fc.property(dues, amounts, amounts, fc.constantFrom('tds', 'let_go'), holds), {
        seed: 2027,
        numRuns: 500,
    });
});

test('a payment is taken to be short of the past events, and never of a later one that it does not reach', () => {
    const debts = ['2027-04-10', '2027-04-11', '2027-05-12', '2027-05-13'].map((event_date) => ({
        functions: [{ event_date }],
        due: 5000,
    }));
    const shortfalls = [0, 4000, 9800, 10000, 14700, 21000].map((paid) => likelyShortfall(debts, paid, '2027-05-01'));
    assert.deepEqual(shortfalls, [0, 6000, 200, 0, 300, 0]);
});
