import { sectionsToPick } from '@catering/domain/rules/dishPicking.js';
import { searchIn, similarIn } from '@catering/domain/values/search.js';
import { memo, useMemo, useState } from 'react';
import { Box, ScrollBox } from '../../../components/elements';
import EmptyState from '../../../components/EmptyState.js';
import Glyph from '../../../components/Glyph.js';
import ListRow from '../../../components/ListRow.js';
import LongList from '../../../components/LongList.js';
import PillButton from '../../../components/PillButton.js';
import Tappable from '../../../components/Tappable.js';
import Words from '../../../components/Words.js';
import { choiceCount } from '../../../i18n/billWords.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { nameTexts } from '../../../pages/names.js';
import { useRecords } from '../../../store/hooks.js';
import DishRow from './DishRow.js';

const NO_CHOICES = [];

const rowOf = (dish) => ({ id: dish.id, dish });

/** The dish picker's filters and list. */
export default function DishBrowser({
    chosenIds,
    agreedPrices = null, // a Map by dish id, shown in place of today's prices
    includedIds = null, // under a package: the dishes that its price covers; any other is an add-on
    choices = NO_CHOICES, // the package's `[{ category, count, left }]`
    startsAt = null, // a category's id
    typed,
    onToggle,
    onCreate,
}) {
    const { t } = useLanguage();
    const records = useRecords();
    const [categoryId, setCategoryId] = useState(startsAt);
    const [showsIndex, setShowsIndex] = useState(false);
    const [veg, setVeg] = useState(null);
    // These are the ids as they were, so that a dish unticked by mistake stays in sight to be ticked again.
    const [openedWith] = useState(chosenIds);
    const [onlyIds, setOnlyIds] = useState(null);

    const all = records.all('menu_item');
    const offered = useMemo(
        () => all.filter((dish) => (!dish.archived || openedWith.includes(dish.id)) && (veg ?? dish.veg) === dish.veg),
        [all, openedWith, veg],
    );
    const sections = useMemo(
        () => sectionsToPick(records, onlyIds ? offered.filter(({ id }) => onlyIds.includes(id)) : offered),
        [records, offered, onlyIds],
    );
    const rows = useMemo(() => {
        if (typed) return searchIn(offered, typed, nameTexts).map(rowOf);
        return sections
            .filter(({ category }) => !categoryId || category?.id === categoryId)
            .flatMap(({ category, dishes }) => [
                ...(categoryId ? [] : [{ id: category?.id ?? 'favourites', category }]),
                ...dishes.map((dish) => ({ id: `${category?.id}/${dish.id}`, dish })),
            ]);
    }, [offered, sections, typed, categoryId]);

    function jumpTo(id) {
        setCategoryId(id);
        setShowsIndex(false);
        setOnlyIds(null);
    }

    function toggleChosen() {
        jumpTo(null);
        if (!onlyIds) setOnlyIds(chosenIds);
    }

    function toggleIndex() {
        setOnlyIds(null);
        setShowsIndex(!showsIndex);
    }

    const choiceIn = (id) => choices.find(({ category }) => category.id === id);
    const next = choices.find(({ category, left }) => left > 0 && category.id !== categoryId)?.category;
    const isIncluded = (dish) => !!includedIds?.includes(dish.id) || choiceIn(dish.category_id)?.left > 0;
    const isMixed = all.some((dish) => dish.veg) && all.some((dish) => !dish.veg);
    const vegFilter = (value, title) =>
        isMixed && <Filter title={title} isOn={veg === value} onPress={() => setVeg(veg === value ? null : value)} />;
    const empty = typed
        ? {
              title: t('common.nothingFound'),
              action: { title: t('newDish.addTyped', { name: typed }), icon: 'plus', onPress: () => onCreate(typed) },
          }
        : { title: all.length > 0 ? t('common.nothingFound') : t('menu.noDishes') };
    const filter = [categoryId, veg, !!onlyIds, typed].join();

    return (
        <Box className="flex-1">
            <ScrollBox
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                className="shrink-0 grow-0"
                contentContainerClassName="gap-2 px-4 pb-1.5"
            >
                {!typed && (
                    <Filter
                        icon="list-unordered"
                        title={t('picker.categories')}
                        isOn={showsIndex}
                        onPress={toggleIndex}
                    />
                )}
                {vegFilter(true, t('picker.veg'))}
                {vegFilter(false, t('picker.nonVeg'))}
                {!typed && (
                    <Filter
                        title={t('newDish.chosen', { number: chosenIds.length })}
                        isOn={!!onlyIds}
                        onPress={toggleChosen}
                    />
                )}
            </ScrollBox>
            {showsIndex && !typed ? (
                <CategoryIndex sections={sections} chosenIds={chosenIds} choiceIn={choiceIn} onJump={jumpTo} />
            ) : (
                <>
                    {!!categoryId && !typed && (
                        <Heading category={records.stored('category', categoryId)} choice={choiceIn(categoryId)}>
                            <Onward next={next} onJump={jumpTo} />
                        </Heading>
                    )}
                    <LongList
                        key={[categoryId, veg, !!onlyIds].join()}
                        rows={rows}
                        similar={() => similarIn(offered, typed, nameTexts).map(rowOf)}
                        firstRows={9}
                        filter={filter}
                        ListEmptyComponent={<EmptyState icon="book" {...empty} />}
                        renderItem={({ item: { dish, category } }) =>
                            dish ? (
                                <DishChoice
                                    dish={dish}
                                    isChosen={chosenIds.includes(dish.id)}
                                    price={agreedPrices?.get(dish.id) ?? dish.price_per_plate}
                                    standing={includedIds && (isIncluded(dish) ? 'included' : 'addOn')}
                                    onToggle={onToggle}
                                />
                            ) : (
                                <Heading category={category} choice={choiceIn(category?.id)} />
                            )
                        }
                    />
                </>
            )}
        </Box>
    );
}

function Filter({ title, icon = null, isOn, onPress }) {
    const tone = isOn ? 'canvas' : 'brand';
    const box = isOn ? 'border-brand bg-brand' : 'border-outline bg-surface';
    return (
        <Tappable
            role="switch"
            aria-checked={isOn}
            onPress={onPress}
            className={`flex-row items-center justify-center gap-1.5 rounded-full border px-3 ${box}`}
        >
            {icon && <Glyph name={icon} tone={tone} size={16} />}
            <Words variant="label" tone={tone}>
                {title}
            </Words>
        </Tappable>
    );
}

function Heading({ category, choice, children = null }) {
    const kit = useLanguage();
    return (
        <Box className="flex-row flex-wrap items-center justify-end gap-x-2 bg-tint px-4 py-1">
            <Box className="grow basis-24">
                <Words role="heading" variant="strong" tone="brand">
                    {category ? kit.format.name(category) : kit.t('picker.mostUsed')}
                </Words>
                {choice && (
                    <Words variant="small" aria-live="polite">
                        {choiceCount(kit, choice)}
                    </Words>
                )}
            </Box>
            {children}
        </Box>
    );
}

function Onward({ next, onJump }) {
    const { t, format } = useLanguage();
    const title = next ? t('picker.next', { name: format.name(next) }) : t('picker.allDishes');
    return <PillButton compact variant="link" title={title} onPress={() => onJump(next?.id ?? null)} />;
}

function CategoryIndex({ sections, chosenIds, choiceIn, onJump }) {
    const kit = useLanguage();
    const { t, format } = kit;

    function detailOf({ category, dishes }) {
        const number = dishes.filter(({ id }) => chosenIds.includes(id)).length;
        if (choiceIn(category.id)) return choiceCount(kit, choiceIn(category.id));
        return number > 0 ? t('newDish.chosen', { number }) : null;
    }

    return (
        <LongList
            rows={sections.filter(({ category }) => category)}
            keyExtractor={({ category }) => category.id}
            ListHeaderComponent={<ListRow title={t('picker.allDishes')} onPress={() => onJump(null)} />}
            renderItem={({ item }) => (
                <ListRow
                    title={format.name(item.category)}
                    detail={detailOf(item)}
                    value={format.number(item.dishes.length)}
                    valueTone="muted"
                    onPress={() => onJump(item.category.id)}
                />
            )}
        />
    );
}

const DishChoice = memo(function DishChoice({ dish, isChosen, price, standing, onToggle }) {
    const { t, format } = useLanguage();
    const shown = {
        included: { value: t('picker.included'), valueTone: 'muted', detail: null },
        addOn: price > 0 && { value: `+\u00a0${format.money(price)}` },
    };
    return (
        <DishRow
            dish={{ ...dish, price_per_plate: price }}
            checked={isChosen}
            onPress={() => onToggle(dish.id)}
            {...shown[standing]}
        />
    );
});
