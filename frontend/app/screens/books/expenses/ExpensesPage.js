import { newestEntryFirst } from '@catering/domain/rules/sorting.js';
import { expenseCategory, expensesInMonth, isWage } from '@catering/domain/rules/wages.js';
import { sumMoney } from '@catering/domain/values/money.js';
import { useMemo } from 'react';
import ChipRow from '../../../components/ChipRow.js';
import FactRow from '../../../components/FactRow.js';
import ListRow from '../../../components/ListRow.js';
import MonthBar from '../../../components/MonthBar.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import HeaderPill from '../../../pages/HeaderPill.js';
import { useMonthInLink } from '../../../pages/linkParameters.js';
import ListPage from '../../../pages/ListPage.js';
import useByName from '../../../pages/useByName.js';

export default function ExpensesPage({ route, navigation }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const categories = useByName('expense_category');
    const monthBar = useMonthInLink();
    const categoryId = records.get('expense_category', route.params?.category)?.id;
    const inMonth = expensesInMonth(records, monthBar.month);
    const expenses = useMemo(
        () => inMonth.filter((expense) => !categoryId || expense.category_id === categoryId).sort(newestEntryFirst),
        [inMonth, categoryId],
    );

    // A wage follows its assignment, so it is changed on the booking.
    const open = (expense) =>
        isWage(records, expense)
            ? navigation.navigate('Booking', { bookingId: expense.booking_id })
            : navigation.navigate('Expense', { expenseId: expense.id });

    const header = (
        <>
            <MonthBar {...monthBar} />
            {categories.length > 0 && (
                <ChipRow
                    scrolls
                    label={t('table.category')}
                    options={[
                        { value: undefined, title: t('bookings.all') },
                        ...categories.map((row) => ({ value: row.id, title: format.name(row) })),
                    ]}
                    value={categoryId}
                    onChange={(category) => navigation.setParams({ category })}
                />
            )}
            <FactRow
                weight="total"
                label={t('common.total')}
                value={format.money(sumMoney(expenses, (expense) => expense.amount))}
            />
        </>
    );

    return (
        <ListPage
            title={t('expenses.title')}
            actions={
                <HeaderPill title={t('menu.tab.categories')} onPress={() => navigation.navigate('ExpenseCategories')} />
            }
            header={header}
            filter={`${monthBar.month} ${categoryId}`}
            firstRows={8}
            rows={expenses}
            empty={{ icon: 'credit-card', title: t('expenses.none'), hint: t('expenses.noneHint') }}
            add={{ title: t('expenses.add'), onPress: () => navigation.navigate('NewExpense') }}
            renderRow={(expense) => (
                <ListRow
                    title={format.name(expenseCategory(records, expense.category_id))}
                    detail={[format.shortDay(expense.date), expense.note].filter(Boolean).join(' · ')}
                    value={format.money(expense.amount)}
                    onPress={() => open(expense)}
                />
            )}
        />
    );
}
