import { shelfOf } from '@catering/domain/rules/stock.js';
import { useMemo } from 'react';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import ListPage from '../../../pages/ListPage.js';
import { nameTexts } from '../../../pages/names.js';
import useByName from '../../../pages/useByName.js';
import ShelfRow from './ShelfRow.js';

const keyOf = (shelf) => shelf.ingredient.id;
const textsOf = (shelf) => nameTexts(shelf.ingredient);

export default function GodownPage({ navigation }) {
    const { t } = useLanguage();
    const records = useRecords();
    const ingredients = useByName('ingredient');
    const lowFirst = useMemo(() => {
        const shelves = ingredients.map((ingredient) => shelfOf(records, ingredient));
        return [...shelves.filter(({ isLow }) => isLow), ...shelves.filter(({ isLow }) => !isLow)];
    }, [records, ingredients]);

    return (
        <ListPage
            title={t('godown.title')}
            rows={lowFirst}
            keyOf={keyOf}
            search={{ textsOf }}
            empty={{ icon: 'package', title: t('godown.none'), hint: t('godown.noneHint') }}
            add={{ title: t('ingredients.add'), onPress: () => navigation.navigate('NewIngredient') }}
            renderRow={(shelf) => <ShelfRow shelf={shelf} />}
        />
    );
}
