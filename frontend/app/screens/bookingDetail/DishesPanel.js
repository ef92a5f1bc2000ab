import { menuByCategory } from '@catering/domain/rules/bookingMenu.js';
import { dishesOf } from '@catering/domain/rules/pricing.js';
import { View } from 'react-native';
import Panel from '../../components/Panel.js';
import VegMark from '../../components/VegMark.js';
import Words from '../../components/Words.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useRecords } from '../../store/hooks.js';

export default function DishesPanel({ booking }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const groups = menuByCategory(records, dishesOf(records, booking));
    const chosenPackage = booking.package_id && records.stored('package', booking.package_id);
    if (groups.length === 0 && !chosenPackage) return null;

    return (
        <Panel folds title={t('detail.menu')} icon="book">
            {chosenPackage && (
                <Words variant="strong">{t('papers.package', { name: format.name(chosenPackage) })}</Words>
            )}
            {groups.map(({ category, dishes }) => (
                <View key={category.id} className="gap-1">
                    <Words variant="label" tone="brand">
                        {format.name(category)}
                    </Words>
                    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
                        {dishes.map(({ item }) => (
                            <View key={item.id} className="max-w-full flex-row items-center gap-2">
                                <VegMark veg={item.veg} />
                                <Words>{format.name(item)}</Words>
                            </View>
                        ))}
                    </View>
                </View>
            ))}
        </Panel>
    );
}
