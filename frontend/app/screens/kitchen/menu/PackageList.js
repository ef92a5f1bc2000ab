import { offeredDishIds } from '@catering/domain/rules/bookingMenu.js';
import { fillChoices, todaysChoices } from '@catering/domain/rules/packageChoices.js';
import { ascending } from '@catering/domain/rules/sorting.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import ListRow from '../../../components/ListRow.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import ListPage from '../../../pages/ListPage.js';

const CHEAPEST_FIRST = ascending(
    (row) => row.archived,
    (row) => row.price_per_plate,
    (row) => row.id,
);

export default function PackageList(pageProps) {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const records = useRecords();
    const packages = useMemo(() => [...records.all('package')].sort(CHEAPEST_FIRST), [records]);

    function contentsOf({ id }) {
        const count = offeredDishIds(records, id).length;
        const { choices } = fillChoices(records, todaysChoices(records, id), []);
        return [
            ...(count > 0 || choices.length === 0 ? [t('tableCount.menu_item', { count })] : []),
            ...choices.map(({ category, count: number }) => t('menu.anyOf', { category, number })),
        ].join(' · ');
    }

    return (
        <ListPage
            {...pageProps}
            rows={packages}
            empty={{ icon: 'gift', title: t('menu.noPackages'), hint: t('menu.noPackagesHint') }}
            add={{ title: t('menu.addPackage'), onPress: () => navigation.navigate('NewPackage') }}
            renderRow={(row) => (
                <ListRow
                    title={format.name(row)}
                    detail={row.archived ? t('common.archived') : contentsOf(row)}
                    value={format.money(row.price_per_plate)}
                    valueDetail={t('menu.aPlate')}
                    onPress={() => navigation.navigate('Package', { packageId: row.id })}
                />
            )}
        />
    );
}
