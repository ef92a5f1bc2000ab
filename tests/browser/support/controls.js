import { expect } from '@playwright/test';

/** The control of exactly this name on the screen that is showing. */
export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });

/** The dialog or sheet on top. */
export const dialog = (page) => page.getByRole('dialog').last();

export const press = (scope, name) => button(scope, name).click();

/** Picks an action from a booking's menu. */
export async function pressInMenu(page, name, menu = 'More actions') {
    await press(page, menu);
    await press(dialog(page), name);
}

export const type = (scope, name, text) => field(scope, name).fill(text);

/** The figure that stands beside a label on the screen in view. */
export const expectFigure = (page, label, amount) =>
    expect(page.getByText(label, { exact: true }).filter({ visible: true }).first().locator('..')).toHaveText(
        `${label}${amount}`,
    );

/** Text on the screen in view; screens under it keep theirs, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

/** A list's row, by a pattern of its words. */
export const row = (page, name) => page.getByRole('button', { name });
