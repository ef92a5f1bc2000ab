import { dishesOf } from '#domain/rules/bill.js';
import {
    editDraft,
    functionDraft,
    newDraft,
    withDishToggled,
    withPackage,
    withTaxMode,
} from '#domain/rules/bookingDraft.js';
import { withLine, withLineMoved, withLineStepped, withoutLine } from '#domain/rules/bookingLines.js';
import { clashesOf } from '#domain/rules/clashes.js';
import { updateToTodaysPrices } from '../../../frontend/app/commands/bookingDishes.js';
import { saveBooking } from '../../../frontend/app/commands/bookings.js';
import * as status from '../../../frontend/app/commands/bookingStatus.js';

export const [PAST_DAY, TODAY] = ['2027-04-20', '2027-05-01'];

const edit = ({ run, records }, booking, alter) => run(saveBooking(alter(editDraft(records, booking))));
const editLines = (context, booking, alter) =>
    edit(context, booking, (draft) => ({ ...draft, lines: alter(draft.lines) }));
const step = (weight, command, input = () => ({})) => [
    weight,
    ['booking'],
    ({ run, chance }, { id }) => run(command({ id, all: chance.oneIn(2), ...input(chance) })),
];
const comingDay = (chance) => `2027-11-1${chance.below(10)}`;

async function book({ phone, run, chance, ledger }, blank, dish, chosen) {
    const menu = chance.oneIn(3) ? { added_ids: [dish.id] } : { package_id: chosen.id };
    await run(saveBooking({ event_date: comingDay(chance), ...blank, headcount: '200', ...menu }));
    const { customer_id } = phone.records.stored('booking', blank.id);
    ledger.bookings.set(blank.id, { customer_id, name: phone.records.stored('customer', customer_id).name });
}

export const BOOKING_ACTIONS = {
    addBooking: [
        5,
        ['menu_item', 'package'],
        async (context, ...menu) => {
            const { chance, run } = context;
            const isOld = chance.oneIn(2);
            const draft = {
                ...newDraft(chance.newId()),
                customer_name: `Patil ${chance.below(1_000_000)}`,
                // So few numbers that two phones often meet the same one.
                customer_phone: `910000000${chance.below(4)}`,
                event_date: isOld ? PAST_DAY : comingDay(chance),
                status: isOld ? 'completed' : 'enquiry',
            };
            await book(context, draft, ...menu);
            // This leaves a confirmed event that has passed, for any phone to complete.
            if (isOld) await run(status.undoCompletion({ id: draft.id }));
        },
    ],
    addFunction: [
        3,
        ['booking', 'menu_item', 'package'],
        (context, booking, ...menu) => {
            const { chance } = context;
            const draft = { ...functionDraft(context.records, booking, chance.newId()), event_date: comingDay(chance) };
            return book(context, { ...draft, is_undecided: chance.oneIn(3) }, ...menu);
        },
    ],
    editBooking: [
        4,
        ['booking'],
        (context, booking) => {
            const { chance } = context;
            const field = chance.pick(['venue', 'headcount', 'rate_per_plate', 'manual_total', 'discount']);
            const typed = chance.oneIn(3) ? '' : String(1 + chance.below(999));
            return edit(context, booking, (draft) => ({ ...draft, [field]: typed }));
        },
    ],
    choosePackage: [
        4,
        ['booking', 'package'],
        (context, booking, { id }) =>
            edit(context, booking, (draft) => withPackage(draft, context.chance.oneIn(6) ? null : id)),
    ],
    addOrDropDish: [
        4,
        ['booking', 'menu_item'],
        (context, booking, { id }) => {
            if (dishesOf(context.records, booking).some((dish) => dish.menu_item_id === id))
                context.ledger.droppedDishes.add(booking.id + id);
            return edit(context, booking, (draft) => withDishToggled(context.records, draft, id));
        },
    ],
    setTax: [
        1,
        ['booking'],
        (context, booking) =>
            edit(context, booking, (draft) =>
                withTaxMode(context.records, draft, context.chance.pick(['none', 'extra', 'included'])),
            ),
    ],
    addLine: [
        2,
        ['booking', 'menu_item'],
        (context, booking, dish) => {
            const { chance } = context;
            const what = chance.pick([
                { name_en: 'Children', unit: 'guest', qty: 30 },
                { menu_item_id: dish.id, unit: 'plate', qty: 80 },
                { menu_item_id: dish.id, unit: 'kg', qty: 2.525, plates: 20 },
            ]);
            const blank = { id: chance.newId(), name_en: null, name_mr: null, menu_item_id: null };
            const line = { ...blank, ...what, rate: chance.below(90_000) / 100 };
            return editLines(context, booking, (lines) => withLine(lines, line));
        },
    ],
    changeLine: [
        2,
        ['booking_line'],
        (context, { id, booking_id }) => {
            const alter = context.chance.pick([withoutLine, withLineStepped, withLineMoved]);
            return editLines(context, context.records.get('booking', booking_id), (lines) => alter(lines, id, -1));
        },
    ],
    updatePrices: step(1, updateToTodaysPrices),
    confirm: step(1, status.confirmBooking),
    complete: step(7, status.completeBooking, (chance) => ({
        plates_served: chance.pick([null, 180, 240]),
        usesStock: true,
        allowNegative: true,
    })),
    undoCompletion: step(1, status.undoCompletion),
    postpone: step(1, status.postponeBooking, (chance) => ({ event_date: comingDay(chance) })),
    cancel: step(2, status.cancelBooking, () => ({ reason: 'Put off' })),
    reopen: step(2, status.reopenBooking),
    deleteBooking: step(3, status.deleteBooking),
    settleClash: [
        1,
        ['booking'],
        async ({ run, records, chance }, booking) => {
            const clash = clashesOf(records, booking, TODAY).find(({ statuses }) => statuses);
            if (clash) await run(status.settleClash({ id: booking.id, status: chance.pick(clash.statuses) }));
        },
    ],
};
