import { taxOn } from '@catering/domain/rules/customerLedger.js';
import { nextInstalmentOf } from '@catering/domain/rules/instalment.js';

export const inWords = ({ t, format }, amount) =>
    amount > 0 && { kind: 'note', label: t('papers.inWords'), text: format.moneyInWords(amount) };

/** The GST within the total of these bookings, for where their own bills are not beside it. */
export function taxNote({ records, kit }, bookings) {
    const tax = taxOn(records, bookings);
    return tax && { kind: 'note', text: kit.t('papers.taxWithin', tax) };
}

export function instalmentNote({ records, kit }, booking) {
    const next = nextInstalmentOf(records, booking);
    return next && { kind: 'note', strong: true, text: kit.t('papers.nextInstalment', next) };
}

const CREDIT_KEYS = { tds: 'balance.tds', letGo: 'balance.waived' };

/** An entry of `creditsOf` as a row of figures. */
export function creditRow({ t, format }, { kind, date, amount, mode }) {
    const how = t(CREDIT_KEYS[kind] ?? `mode.${mode}`);
    return {
        label: format.longDay(date),
        detail: amount < 0 ? t('papers.refundBy', { mode: how }) : how,
        value: format.money(amount),
    };
}
