import AxeBuilder from '@axe-core/playwright';
import { THEMES } from '#domain/records/choices.js';
import { otherName } from '#domain/values/food/otherName.js';
import { languageKit } from '../../frontend/app/i18n/languageKit.js';
import { PUSHED_ROUTES, SIGNED_OUT_ROUTES, TAB_ROUTES } from '../../frontend/app/navigation/routes.js';
import { hardAccount, linksTo } from '../support/hardAccount.js';
import { pressInMenu } from './support/controls.js';
import { findFlaws } from './support/findFlaws.js';
import { expect, test } from './support/fixtures.js';

// Every registered screen, and every dialog that one of its buttons opens. `WALK_PICTURES=<folder>` keeps a picture of each.

const SIGNED_IN_ROUTES = [...TAB_ROUTES, ...PUSHED_ROUTES];
const SETTLE_MS = 350;

// The English names that the app offers for the account's Marathi ones, longest first.
const OFFERED_NAMES = Object.entries(hardAccount('2027-01-01'))
    .flatMap(([table, rows]) => rows.filter((row) => row.name_mr).map((row) => otherName(row.name_mr, table)))
    .sort((a, b) => b.length - a.length);

function accountIn(today, settings) {
    const rows = hardAccount(today);
    Object.assign(rows.settings[0], settings);
    return rows;
}

async function open(page, link) {
    await page.goto(link);
    await page.getByRole('heading').or(page.getByRole('button')).first().waitFor();
    await page.waitForTimeout(SETTLE_MS);
}

async function accessFaults(page, onlyRule) {
    const axe = new AxeBuilder({ page }).setLegacyMode();
    if (await page.getByRole('dialog').count()) axe.include('[role=dialog]');
    const { violations } = await (onlyRule ? axe.withRules(onlyRule) : axe).analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

async function inspect(page, place) {
    const flaws = [...(await page.evaluate(findFlaws, OFFERED_NAMES)), ...(await accessFaults(page))];
    if (process.env.WALK_PICTURES)
        await page.screenshot({ path: `${process.env.WALK_PICTURES}/${place.replaceAll('/', '-')}.png` });
    expect.soft(flaws, place).toEqual([]);
}

/** Presses each button once. Buttons whose names differ only in a figure or a weekday count as one. */
async function walk(page, link, place) {
    await open(page, link);
    await expect(page.getByText('हे पान उघडता आले नाही')).toBeHidden();
    await inspect(page, place);
    // A form's link gains the name of its draft once something is typed.
    const here = () => page.url().replace(/[?&]draft=[^&]*/, '');
    const home = here();
    const buttons = page.getByRole('button', { disabled: false });
    const pressed = new Set(['मागे जा']);

    for (;;) {
        const names = await buttons.evaluateAll((all) =>
            all.map((one) => (one.ariaLabel ?? one.textContent).replace(/\d+|\S+वार,/g, '')),
        );
        const next = names.findIndex((name) => !pressed.has(name));
        if (next < 0) return;
        pressed.add(names[next]);
        await buttons.nth(next).dispatchEvent('click');
        await page.waitForTimeout(SETTLE_MS);
        const hasDialog = await page.getByRole('dialog').count();
        const hasLeft = here() !== home;
        if (hasDialog || !hasLeft) await inspect(page, `${place} ${pressed.size}`);
        if (hasDialog || hasLeft) await open(page, link);
        if (here() !== home) return;
    }
}

test.describe('in Marathi at 320 px with text at 130%', () => {
    test.use({ viewport: { width: 320, height: Number(process.env.WALK_HEIGHT ?? 640) } });
    // Chromium refuses a scripted tap its dialler and chat apps.
    test.use({ expectedFault: /Not allowed to launch '(tel|sms|whatsapp):/ });
    test.describe.configure({ timeout: 300_000 });
    test.beforeEach(({ page }) =>
        page.addInitScript(() => {
            document.addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '130%'));
        }),
    );

    SIGNED_IN_ROUTES.forEach((route, index) => {
        test(route.name, async ({ page, seed, signIn, today }) => {
            const rows = accountIn(today, { language: 'mr', theme: THEMES[index % THEMES.length] });
            await seed(rows);
            await signIn(page);
            for (const [at, link] of linksTo(route, rows).entries()) await walk(page, link, `${route.name}${at || ''}`);
        });
    });

    test("the dialogs in a booking's menu", async ({ page, seed, signIn, today }) => {
        const rows = accountIn(today, { language: 'mr' });
        await seed(rows);
        await signIn(page);
        const { t } = languageKit({ language: 'mr' });
        const keys = [
            'detail.move.postpone',
            'detail.move.cancel',
            'instalment.title',
            'settling.title',
            'payments.recordRefund',
        ];
        for (const key of keys) {
            await open(page, `/bookings/${rows.booking[0].id}`);
            await pressInMenu(page, t(key), t('detail.moreActions'));
            await page.waitForTimeout(SETTLE_MS);
            await inspect(page, key);
        }
    });

    test.describe('signed out', () => {
        test.use({ locale: 'mr-IN' });
        for (const { name, path } of SIGNED_OUT_ROUTES) test(name, ({ page }) => walk(page, `/${path}`, name));
    });

    test('a new account', async ({ page, seed, signIn }) => {
        await seed({ settings: [{ language: 'mr' }] });
        await signIn(page);
        for (const { name, path } of SIGNED_IN_ROUTES.filter((route) => !route.path.includes(':'))) {
            await open(page, `/${path}`);
            await inspect(page, `empty ${name}`);
        }
    });
});

// The walk above checks each screen in one theme. The light themes differ only in their colours, so a few screens do for each.
const MAIN_SCREENS = ['Home', 'Calendar', 'Bookings', 'Booking', 'NewBooking', 'Dues', 'Reports', 'Godown'];

for (const theme of THEMES) {
    test(`the app keeps its contrast in the ${theme} theme`, async ({ page, seed, signIn, today }) => {
        test.setTimeout(300_000);
        const rows = accountIn(today, { theme });
        await seed(rows);
        await signIn(page);
        for (const route of SIGNED_IN_ROUTES.filter(
            ({ name }) => theme === 'charcoal' || MAIN_SCREENS.includes(name),
        )) {
            await open(page, linksTo(route, rows)[0]);
            expect.soft(await accessFaults(page, 'color-contrast'), route.name).toEqual([]);
        }
    });
}
