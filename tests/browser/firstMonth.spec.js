import { LANGUAGES } from '#domain/records/choices.js';
import { languageKit } from '../../frontend/app/i18n/languageKit.js';
import { button, dialog, expectFigure, press, row, shown, type } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test.use({ today: '2027-05-03' });

const TYPED = {
    en: {
        business: 'Annapurna Caterers',
        customer: 'Sunita Patil',
        dish: 'Masale bhat',
        vendor: 'Gupta Kirana',
        cook: 'Ramesh',
        number: String,
    },
    mr: {
        business: 'अन्नपूर्णा केटरर्स',
        customer: 'सुनीता पाटील',
        dish: 'मसालेभात',
        vendor: 'गुप्ता किराणा',
        cook: 'रमेश',
        number: languageKit({ language: 'mr', digits: 'devanagari' }).format.digits,
    },
};

for (const language of LANGUAGES) {
    test(`a new owner's first month, by taps alone (${language})`, async ({ page, setToday }) => {
        test.setTimeout(240_000);
        const { t, format } = languageKit({ language });
        const { number, ...names } = TYPED[language];
        const tap = (key, values) => press(page, t(key, values));
        const agree = (key) => press(dialog(page), t(key));
        const tab = (key) => page.getByRole('tab', { name: t(key) }).click();
        const chooseDay = async (label, day) => {
            await row(page, new RegExp(`^${label}: `)).click();
            await dialog(page)
                .getByRole('button', { name: format.fullDay(day) })
                .click();
        };

        await test.step('sign up and name the business', async () => {
            await page.goto('/');
            await page.getByRole('radio', { name: t('common.languageName') }).click();
            await tap('auth.signUp');
            await type(page, t('auth.email'), 'asha@example.com');
            await type(page, t('auth.password'), 'पुरणपोळी २१');
            await tap('auth.signUp');
            await tap('account.codeKept');
            await row(page, t('home.step.business')).click();
            await type(page, t('business.name'), names.business);
            await tap('common.save');
            await expect(page.getByRole('heading', { name: names.business })).toBeVisible();
        });

        await test.step('the first booking, with its dish made on the way, and its receipt', async () => {
            await tap('bookings.add');
            await type(page, t('bookingForm.customerName'), names.customer);
            await type(page, t('common.phone'), number('9100000001'));
            await chooseDay(t('bookingForm.date'), '2027-05-09');
            await type(page, t('bookingForm.headcount'), number(200));
            await tap('menu.addDish');
            await type(page, t('newDish.name'), names.dish);
            await type(dialog(page), t('menu.price'), number(250));
            await agree('common.save');
            await expect(page.getByRole('dialog')).toHaveCount(0);
            await type(page, t('bookingForm.advance'), number(10000));
            await tap('common.save');

            await tap('detail.send.receipt');
            await expect(shown(page, format.moneyInWords(10000))).toBeVisible();
            await tap('common.goBack');
        });

        await test.step('postpone it, hire a cook, and buy for it', async () => {
            await tap('detail.moreActions');
            await tap('detail.move.postpone');
            await chooseDay(t('detail.newDate'), '2027-05-16');
            await dialog(page).getByRole('button').last().click();
            await expect(shown(page, format.fullDay('2027-05-16'))).toBeVisible();
            await tap('staff.assign');
            await row(page, `${t('table.staff')}: `).click();
            await tap('staff.add');
            await type(page, t('common.name'), names.cook);
            await type(page, t('staff.dailyRate'), number(1500));
            await agree('common.save');
            await expect(page.getByRole('dialog')).toHaveCount(1);
            await agree('common.save');

            await tab('ingredients.title');
            await row(page, names.dish).click();
            await tap('ai.suggestRecipe');
            await expect(shown(page, t('recipe.newIngredient'))).toBeVisible();
            await tap('common.save');
            await tap('kirana.compare');
            await button(page, t('ai.suggestKirana')).waitFor();
            const lines = await page.getByRole('checkbox').all();
            for (const line of lines) await line.click();
            const listed = await Promise.all(lines.map(async (line) => (await line.innerText()).split('\n')[1]));
            await tap('kirana.bought', { count: lines.length });
            for (const [at, name] of listed.entries())
                await expect(dialog(page).getByRole('textbox').nth(at)).toHaveAccessibleName(name);
            await agree('kirana.addToGodown');
            await expect(shown(page, t('kirana.nothingToBuy'))).toBeVisible();
            for (let depth = 0; depth < 3; depth++) await tap('common.goBack');
        });

        await test.step("the shop's bill", async () => {
            await tab('more.title');
            await tap('more.link.Vendors');
            await tap('vendors.add');
            await type(page, t('common.name'), names.vendor);
            await tap('common.save');
            await tap('vendors.add.bill');
            await type(page, t('payments.amount'), number(18000));
            await tap('common.save');
            await expectFigure(page, t('vendors.toPay'), '₹18,000');
        });

        await test.step('complete it, collect the rest, and read the month', async () => {
            await setToday(page, '2027-05-17');
            await page.goto('/');
            await tap('detail.move.complete');
            await agree('detail.move.complete');
            await expect(button(page, t('detail.move.complete'))).toHaveCount(0);
            await tap('dues.recordPayment');
            await row(page, names.customer).click();
            await tap('payments.payBalance', { amount: 40000 });
            await tap('common.save');
            await expect(shown(page, '₹50,000')).toBeVisible();
            await tap('common.goBack');
            await row(page, new RegExp(`^${t('reports.profit')}`)).click();
            await expectFigure(page, t('reports.profit'), '₹30,500');
        });
    });
}
