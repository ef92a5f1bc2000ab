import { expect } from '@playwright/test';
import { monthOf } from '#domain/values/day.js';
import { languageKit } from '../../../frontend/app/i18n/languageKit.js';
import { button, dialog, field } from './controls.js';

// Steps on the booking form, in English.

const { format } = languageKit();

/** The total and its sum at the foot of the form. */
export const liveTotal = (page) => page.getByTestId('live-total').first();

/** Opens the date field called `label`, turns to the day's month and taps the day. */
export async function chooseDay(page, day, label = 'Date') {
    await page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
    const sheet = dialog(page);
    const heading = sheet.getByRole('heading', { name: /\d{4}$/ });
    const wanted = format.month(monthOf(day));
    for (let shown = await heading.innerText(); shown !== wanted; shown = await heading.innerText()) {
        await button(sheet, new Date(`1 ${shown}`) < new Date(`1 ${wanted}`) ? 'Next month' : 'Previous month').click();
        await expect(heading).not.toHaveText(shown);
    }
    await sheet.getByRole('button', { name: format.fullDay(day) }).click();
}

/** Ticks, or unticks, each named dish in the sheet. */
export async function toggleDishes(page, names) {
    await page.getByRole('button', { name: /^(Choose dishes|Add or drop dishes)$/ }).click();
    for (const name of names) {
        await field(dialog(page), 'Search').fill(name);
        await dialog(page).getByRole('checkbox', { name }).first().click();
    }
    await button(dialog(page), 'Done').click();
}

/** Types in a field, first opening it if it is one of those that start as a button. */
export async function typeIn(page, label, text) {
    await expect(field(page, label).or(button(page, label))).toBeVisible();
    if (await button(page, label).isVisible()) await button(page, label).click();
    await field(page, label).fill(String(text));
}

const typing = (label) => (page, text) => typeIn(page, label, text);
const tapChip = (page, name) => page.getByRole('radio', { name }).first().click();

const STEPS = {
    async customer(page, name) {
        await typeIn(page, 'Customer name', name);
        await page.getByRole('button', { name }).first().click();
    },
    name: typing('Customer name'),
    phone: typing('Phone'),
    functionName: typing('Function name'),
    day: chooseDay,
    status: tapChip,
    headcount: typing('Headcount'),
    eventType: tapChip,
    venue: typing('Venue'),
    notes: typing('Notes'),
    package: tapChip,
    dishes: toggleDishes,
    rate: typing('Rate per plate'),
    discount: typing('Discount'),
    extra: typing('Extra charges'),
    manualTotal: typing('Agreed total'),
    advance: typing('Advance'),
    received: typing('Amount received'),
    mode: tapChip,
};

/** Fills the open form with any of STEPS' keys. `customer` picks a known one; `name` and `phone` make a new one. */
export async function fillBooking(page, answers) {
    for (const [key, step] of Object.entries(STEPS)) if (key in answers) await step(page, answers[key]);
}

/** Saves the form, waits for Booking detail, and gives the booking's id. */
export async function saveBooking(page) {
    const detail = /\/bookings\/([0-9a-f-]{36})(\?|$)/;
    await button(page, 'Save').click();
    await expect(page).toHaveURL(detail);
    return detail.exec(page.url())[1];
}
