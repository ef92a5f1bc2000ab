import { searchIn } from '@catering/domain/values/search.js';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import ButtonRow from '../../../components/ButtonRow.js';
import ChipRow from '../../../components/ChipRow.js';
import EmptyState from '../../../components/EmptyState.js';
import SearchField from '../../../components/fields/SearchField.js';
import LongList from '../../../components/LongList.js';
import PillButton from '../../../components/PillButton.js';
import Sheet from '../../../components/Sheet.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import { nameTexts } from '../../../pages/names.js';
import DishRow from './DishRow.js';
import NewDishPrompt from './NewDishPrompt.js';
import useDishRows from './useDishRows.js';

export default function DishSheet({
    chosenIds,
    agreedPrices = null, // a Map by dish id, shown in place of today's prices
    summary = null, // an element above the buttons, such as the running total
    onToggle,
    onClose,
}) {
    const { t } = useLanguage();
    const [newName, setNewName] = useState(null);
    const footer = (
        <>
            {summary && <View className="flex-row">{summary}</View>}
            <ButtonRow>
                <PillButton
                    variant="outlined"
                    icon="plus"
                    title={t('menu.addDish')}
                    onPress={() => setNewName('')}
                    className="grow"
                />
                <PillButton title={t('common.done')} onPress={onClose} className="grow" />
            </ButtonRow>
        </>
    );

    return (
        <>
            <Sheet title={t('menu.chooseDishes')} onClose={onClose} footer={footer}>
                <DishChoices
                    chosenIds={chosenIds}
                    agreedPrices={agreedPrices}
                    onToggle={onToggle}
                    onCreate={setNewName}
                />
            </Sheet>
            {newName !== null && (
                <NewDishPrompt typedName={newName} onSaved={onToggle} onClose={() => setNewName(null)} />
            )}
        </>
    );
}

function DishChoices({ chosenIds, agreedPrices, onToggle, onCreate }) {
    const { t } = useLanguage();
    const [query, setQuery] = useState('');
    // These are the ids as they were, so that a dish unticked by mistake stays in sight to be ticked again.
    const [openedWith] = useState(chosenIds);
    const [onlyIds, setOnlyIds] = useState(null);
    const all = useRecords().all('menu_item');
    const offered = useMemo(
        () => all.filter((dish) => !dish.archived || openedWith.includes(dish.id)),
        [all, openedWith],
    );
    const listed = useMemo(
        () => (onlyIds ? offered.filter((dish) => onlyIds.includes(dish.id)) : offered),
        [offered, onlyIds],
    );
    const rows = useDishRows(listed);
    const typed = query.trim();
    const found = useMemo(() => typed && searchIn(offered, typed, nameTexts), [offered, typed]);
    const empty = typed
        ? {
              title: t('common.nothingFound'),
              action: { title: t('newDish.addTyped', { name: typed }), icon: 'plus', onPress: () => onCreate(typed) },
          }
        : { title: onlyIds ? t('common.nothingYet') : t('menu.noDishes') };

    return (
        <>
            <View className="gap-2 px-5 py-3">
                <SearchField value={query} onChange={setQuery} />
                {!typed && (
                    <ChipRow
                        label={t('menu.chooseDishes')}
                        options={[
                            { value: false, title: t('bookings.all') },
                            { value: true, title: t('newDish.chosen', { number: chosenIds.length }) },
                        ]}
                        value={!!onlyIds}
                        onChange={(isOnly) => setOnlyIds(isOnly ? chosenIds : null)}
                    />
                )}
            </View>
            <LongList
                rows={found || rows}
                firstRows={8}
                filter={`${!!onlyIds} ${typed}`}
                ListEmptyComponent={<EmptyState icon="book" {...empty} />}
                renderItem={({ item }) =>
                    item.heading ?? (
                        <DishChoice
                            dish={item}
                            isChosen={chosenIds.includes(item.id)}
                            price={agreedPrices?.get(item.id)}
                            onToggle={onToggle}
                        />
                    )
                }
            />
        </>
    );
}

function DishChoice({ dish, isChosen, price, onToggle }) {
    const priced = { ...dish, price_per_plate: price ?? dish.price_per_plate };
    return <DishRow dish={priced} checked={isChosen} onPress={() => onToggle(dish.id)} />;
}
