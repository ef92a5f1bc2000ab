import { withDishToggled, withPackage } from '@catering/domain/rules/bookingDraft.js';
import { sortByText } from '@catering/domain/values/sortByText.js';
import { useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Box } from '../../../components/elements';
import ChoiceField from '../../../components/fields/ChoiceField.js';
import FieldFrame from '../../../components/fields/FieldFrame.js';
import PickField from '../../../components/fields/PickField.js';
import Glyph from '../../../components/Glyph.js';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import Words from '../../../components/Words.js';
import { choiceCount } from '../../../i18n/billWords.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import BookedDishes from '../../kitchen/menu/BookedDishes.js';
import DishSheet from '../../kitchen/menu/DishSheet.js';
import NewDishPrompt from '../../kitchen/menu/NewDishPrompt.js';
import FormField from '../../../forms/FormField.js';
import { nameTexts } from '../../../pages/names.js';

const MOST_PACKAGE_CHIPS = 5;

export default function MenuPanel({ form, draft: { package_id, opened, copied }, reading }) {
    const { t } = useLanguage();
    const { params } = useRoute();
    const records = useRecords();
    const { dishes, choices, addOns, includedIds } = reading.menu;
    // With no dishes yet, an empty sheet would only be one more tap.
    const isBlank = records.all('menu_item').length === 0;
    const [isNaming, setNaming] = useState(false);
    const asked = choices.find(({ category }) => category.id === params?.choosing);
    const [picking, setPicking] = useState(asked ? { startsAt: asked.category.id } : null);
    const chosenIds = dishes.map((dish) => dish.menu_item_id);
    const toggle = (id) => form.edit((typed) => withDishToggled(records, typed, id));
    const titleKey = chosenIds.length > 0 ? 'bookingForm.changeDishes' : 'menu.chooseDishes';
    const agreed = opened ?? copied;

    return (
        <Panel title={t('menu.title')} icon="book">
            <Packages form={form} chosenId={package_id} agreed={agreed?.booking} />
            {choices.length > 0 && <Choices choices={choices} onChoose={(startsAt) => setPicking({ startsAt })} />}
            <BookedDishes dishes={dishes} addOns={addOns} />
            <FormField
                form={form}
                name="dishes"
                as={DishesButton}
                title={t(isBlank ? 'menu.addDish' : titleKey)}
                onPress={() => (isBlank ? setNaming(true) : setPicking({}))}
            />
            {isNaming && (
                <NewDishPrompt
                    onSaved={(id) => chosenIds.includes(id) || toggle(id)}
                    onClose={() => setNaming(false)}
                />
            )}
            {picking && (
                <DishSheet
                    chosenIds={chosenIds}
                    agreedPrices={new Map(agreed?.dishes.map((dish) => [dish.menu_item_id, dish.price_per_plate]))}
                    includedIds={includedIds}
                    choices={choices}
                    startsAt={picking.startsAt}
                    summary={<MenuTotal reading={reading} />}
                    onToggle={toggle}
                    onClose={() => setPicking(null)}
                />
            )}
        </Panel>
    );
}

// Shorter than the form's own total, to leave the screen to the dishes.
function MenuTotal({ reading: { price, uncharged } }) {
    const { t } = useLanguage();
    const perPlate = price.perPlate !== null && t('picker.perPlate', { rate: price.perPlate });
    return (
        <Box aria-live="polite" className="shrink grow basis-32">
            {uncharged && (
                <Words variant="small" tone="warning">
                    {t('bookingForm.uncharged', { amount: uncharged.perPlate })}
                </Words>
            )}
            <Words variant="strong" tone="brand">
                {price.total === null ? perPlate : t('bookingForm.total', { amount: price.total })}
            </Words>
        </Box>
    );
}

function Choices({ choices, onChoose }) {
    const kit = useLanguage();
    return (
        <FieldFrame hint={choices.some(({ left }) => left > 0) ? kit.t('bookingForm.choicesCanWait') : null}>
            <Box className="overflow-hidden rounded-lg border border-highlight">
                {choices.map((choice) => (
                    <ListRow
                        key={choice.category.id}
                        lead={<Glyph name={choice.left > 0 ? 'circle' : 'check-circle-fill'} />}
                        title={kit.format.name(choice.category)}
                        detail={choiceCount(kit, choice)}
                        onPress={() => onChoose(choice.category.id)}
                    />
                ))}
            </Box>
        </FieldFrame>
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
