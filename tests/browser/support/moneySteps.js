import { button, field } from './controls.js';
import { expect } from './fixtures.js';

export const press = (scope, name) => button(scope, name).click();

export const type = (scope, name, text) => field(scope, name).fill(text);

/** The figure that stands beside a label on the screen in view. */
export const expectFigure = (page, label, amount) =>
    expect(page.getByText(label, { exact: true }).filter({ visible: true }).first().locator('..')).toHaveText(
        `${label}${amount}`,
    );
