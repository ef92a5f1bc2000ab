import ListRow from '../../../components/ListRow.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import ListPage from '../../../pages/ListPage.js';
import useByName from '../../../pages/useByName.js';

export default function CategoriesPage({ navigation }) {
    const { t, format } = useLanguage();
    return (
        <ListPage
            title={t('expenses.categories')}
            rows={useByName('expense_category')}
            empty={{ icon: 'list-unordered', title: t('menu.noCategories'), hint: t('expenses.categoryHint') }}
            add={{ title: t('menu.addCategory'), onPress: () => navigation.navigate('NewExpenseCategory') }}
            renderRow={(row) => (
                <ListRow
                    title={format.name(row)}
                    onPress={() => navigation.navigate('ExpenseCategory', { expenseCategoryId: row.id })}
                />
            )}
        />
    );
}
