import { menuByCategory } from '@catering/domain/rules/bookingMenu.js';
import { Box } from '../../../components/elements';
import VegMark from '../../../components/VegMark.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';

export default function BookedDishes({
    dishes, // of a booking or its draft
    addOns = null, // those of them that are marked with their price
}) {
    const { t, format } = useLanguage();
    const isAddOn = (id) => addOns?.some((dish) => dish.menu_item_id === id);
    return menuByCategory(useRecords(), dishes).map((group) => (
        <Box key={group.category.id} className="gap-1">
            <Words variant="label" tone="brand">
                {format.name(group.category)}
            </Words>
            <Box className="flex-row flex-wrap gap-x-4 gap-y-1">
                {group.dishes.map(({ item, price_per_plate: price }) => (
                    <Box key={item.id} className="max-w-full flex-row items-center gap-2">
                        <VegMark veg={item.veg} />
                        <Words>{format.name(item)}</Words>
                        {isAddOn(item.id) && (
                            <Words variant="label" tone="warning">
                                {t('picker.addOn', { price })}
                            </Words>
                        )}
                    </Box>
                ))}
            </Box>
        </Box>
    ));
}
