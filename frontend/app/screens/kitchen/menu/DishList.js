import { useNavigation } from '@react-navigation/native';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import ListPage from '../../../pages/ListPage.js';
import { nameTexts } from '../../../pages/names.js';
import DishRow from './DishRow.js';
import useDishRows from './useDishRows.js';

export default function DishList(pageProps) {
    const { t } = useLanguage();
    const navigation = useNavigation();
    const dishes = useRecords().all('menu_item');

    return (
        <ListPage
            {...pageProps}
            rows={useDishRows(dishes)}
            search={{ textsOf: nameTexts, among: dishes }}
            empty={{ icon: 'book', title: t('menu.noDishes'), hint: t('menu.noDishesHint') }}
            add={{ title: t('menu.addDish'), onPress: () => navigation.navigate('NewDish') }}
            renderRow={(row) =>
                row.heading ?? (
                    <DishRow dish={row} onPress={() => navigation.navigate('Dish', { menuItemId: row.id })} />
                )
            }
        />
    );
}
