import { categoriesInOrder } from '@catering/domain/rules/menu.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { moveCategoryUp } from '../../../commands/menu.js';
import ListRow from '../../../components/ListRow.js';
import RoundButton from '../../../components/RoundButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import ListPage from '../../../pages/ListPage.js';
import useAction from '../../../pages/useAction.js';

export default function CategoryList(pageProps) {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const act = useAction();
    const records = useRecords();
    const categories = useMemo(() => categoriesInOrder(records), [records]);

    return (
        <ListPage
            {...pageProps}
            rows={categories}
            empty={{ icon: 'list-unordered', title: t('menu.noCategories'), hint: t('menu.noCategoriesHint') }}
            add={{ title: t('menu.addCategory'), onPress: () => navigation.navigate('NewCategory') }}
            renderRow={(category, index) => (
                <ListRow
                    title={format.name(category)}
                    detail={t('tableCount.menu_item', {
                        count: records.where('menu_item', 'category_id', category.id).length,
                    })}
                    onPress={() => navigation.navigate('Category', { categoryId: category.id })}
                    action={
                        <RoundButton
                            icon="arrow-up"
                            label={t('menu.moveUp', { name: format.name(category) })}
                            disabled={index === 0}
                            onPress={() => act(moveCategoryUp(category.id))}
                        />
                    }
                />
            )}
        />
    );
}
