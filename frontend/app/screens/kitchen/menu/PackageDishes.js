import { dishesByCategory } from '@catering/domain/rules/menu.js';
import { sumMoney } from '@catering/domain/values/money.js';
import { useState } from 'react';
import { Box } from '../../../components/elements';
import FactRow from '../../../components/FactRow.js';
import FieldFrame from '../../../components/fields/FieldFrame.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import RoundButton from '../../../components/RoundButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import DishRow from './DishRow.js';
import DishSheet from './DishSheet.js';

export default function PackageDishes({
    value, // dish ids
    onChange,
    error = null,
}) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const [isChoosing, setChoosing] = useState(false);
    const chosen = value.map((id) => records.stored('menu_item', id)).filter(Boolean);
    // An archived dish stays in sight, but new bookings do not get it.
    const offered = chosen.filter((dish) => !dish.archived);
    const toggle = (id) => onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);

    return (
        <Panel title={t('tableCount.menu_item', { count: offered.length })} icon="book" flush>
            {dishesByCategory(records, chosen)
                .flatMap((group) => group.dishes)
                .map((dish) => (
                    <DishRow
                        key={dish.id}
                        dish={dish}
                        action={
                            <RoundButton
                                variant="bare"
                                icon="x"
                                label={t('menu.dropDish', { name: format.name(dish) })}
                                onPress={() => toggle(dish.id)}
                            />
                        }
                    />
                ))}
            <Box className="gap-3 p-4">
                {offered.length > 0 && (
                    <FactRow
                        label={t('menu.sumOfDishes')}
                        value={format.money(sumMoney(offered, (dish) => dish.price_per_plate))}
                    />
                )}
                <FieldFrame error={error}>
                    <PillButton
                        variant="outlined"
                        icon="plus"
                        title={t('menu.chooseDishes')}
                        onPress={() => setChoosing(true)}
                    />
                </FieldFrame>
            </Box>
            {isChoosing && <DishSheet chosenIds={value} onToggle={toggle} onClose={() => setChoosing(false)} />}
        </Panel>
    );
}
