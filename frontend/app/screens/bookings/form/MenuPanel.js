import { menuOfDraft, withDishToggled, withPackage } from '@catering/domain/rules/bookingDraft.js';
import { sortByText } from '@catering/domain/values/sortByText.js';
import { useMemo, useState } from 'react';
import ChoiceField from '../../../components/fields/ChoiceField.js';
import FieldFrame from '../../../components/fields/FieldFrame.js';
import PickField from '../../../components/fields/PickField.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import BookedDishes from '../../kitchen/menu/BookedDishes.js';
import DishSheet from '../../kitchen/menu/DishSheet.js';
import NewDishPrompt from '../../kitchen/menu/NewDishPrompt.js';
import FormField from '../../../forms/FormField.js';
import { nameTexts } from '../../../pages/names.js';
import LiveTotal from './LiveTotal.js';

const MOST_PACKAGE_CHIPS = 5;

export default function MenuPanel({ form, draft: { package_id, added_ids, dropped_ids, opened }, reading }) {
    const { t } = useLanguage();
    const records = useRecords();
    // Not the reading's own list, which is new at every key.
    const { dishes } = menuOfDraft(records, { package_id, added_ids, dropped_ids, opened });
    // With no dishes yet, an empty sheet would only be one more tap.
    const isBlank = records.all('menu_item').length === 0;
    const [chooser, setChooser] = useState(null);
    const chosenIds = dishes.map((dish) => dish.menu_item_id);
    const toggle = (id) => form.edit((typed) => withDishToggled(records, typed, id));
    const close = () => setChooser(null);
    const titleKey = chosenIds.length > 0 ? 'bookingForm.changeDishes' : 'menu.chooseDishes';

    return (
        <Panel title={t('menu.title')} icon="book">
            <Packages form={form} chosenId={package_id} agreed={opened?.booking} />
            <BookedDishes dishes={dishes} />
            <FormField
                form={form}
                name="dishes"
                as={DishesButton}
                title={t(isBlank ? 'menu.addDish' : titleKey)}
                onPress={() => setChooser(isBlank ? 'prompt' : 'sheet')}
            />
            {chooser === 'prompt' && <NewDishPrompt onSaved={toggle} onClose={close} />}
            {chooser === 'sheet' && (
                <DishSheet
                    chosenIds={chosenIds}
                    agreedPrices={new Map(opened?.dishes.map((dish) => [dish.menu_item_id, dish.price_per_plate]))}
                    summary={<LiveTotal reading={reading} />}
                    onToggle={toggle}
                    onClose={close}
                />
            )}
        </Panel>
    );
}

function DishesButton({ title, error, onPress }) {
    return (
        <FieldFrame error={error}>
            <PillButton variant="outlined" icon="plus" title={title} onPress={onPress} />
        </FieldFrame>
    );
}

function Packages({ form, chosenId, agreed }) {
    const { t, format } = useLanguage();
    const all = useRecords().all('package');

    const options = useMemo(() => {
        const offered = all.filter(({ id, archived }) => !archived || [chosenId, agreed?.package_id].includes(id));
        return sortByText(offered, format.name).map((row) => {
            const price = row.id === agreed?.package_id ? agreed.package_price : row.price_per_plate;
            const title = [format.name(row), price > 0 && format.money(price)].filter(Boolean).join(' · ');
            return { value: row.id, title, texts: nameTexts(row) };
        });
    }, [all, chosenId, agreed, format]);
    const props = {
        label: t('table.package'),
        value: chosenId,
        onChange: (id) => form.edit((typed) => withPackage(typed, id)),
    };

    if (options.length === 0) return null;
    if (options.length > MOST_PACKAGE_CHIPS) return <PickField optional options={options} {...props} />;
    return <ChoiceField options={[...options, { value: '', title: t('bookingForm.noPackage') }]} {...props} />;
}
