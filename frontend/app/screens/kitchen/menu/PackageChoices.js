import { categoriesInOrder } from '@catering/domain/rules/menu.js';
import { ascending } from '@catering/domain/rules/sorting.js';
import { LIMITS } from '@catering/domain/values/limits.js';
import { useState } from 'react';
import { Box } from '../../../components/elements';
import OptionList from '../../../components/fields/OptionList.js';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import RoundButton from '../../../components/RoundButton.js';
import Sheet from '../../../components/Sheet.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { optionsOf } from '../../../pages/names.js';
import { useRecords } from '../../../store/hooks.js';

// The order that they are read in, so that an edit which is undone leaves the form unchanged.
const byCategoryId = ascending((choice) => choice.category_id);

/** What the customer picks in a package: "any 2 sweets". */
export default function PackageChoices({
    value, // [{ category_id, count }]
    onChange,
}) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const [isAdding, setAdding] = useState(false);
    const categories = categoriesInOrder(records);
    const countOf = (id) => value.find((choice) => choice.category_id === id)?.count ?? 0;

    function setCount(category_id, count) {
        const others = value.filter((choice) => choice.category_id !== category_id);
        onChange(count > 0 ? [...others, { category_id, count }].sort(byCategoryId) : others);
    }

    function choiceRow(category) {
        const count = countOf(category.id);
        const name = format.name(category);
        const offered = records.where('menu_item', 'category_id', category.id).filter((dish) => !dish.archived).length;
        return (
            <ListRow
                key={category.id}
                title={t('menu.anyOf', { category, number: count })}
                detail={t('menu.toChooseFrom', { count: offered })}
                action={
                    <Box className="flex-row gap-2">
                        <RoundButton
                            icon={count > 1 ? 'dash' : 'trash'}
                            label={count > 1 ? t('menu.oneFewer', { name }) : t('menu.dropDish', { name })}
                            onPress={() => setCount(category.id, count - 1)}
                        />
                        <RoundButton
                            icon="plus"
                            label={t('menu.oneMore', { name })}
                            disabled={count >= LIMITS.choicesInCategory}
                            onPress={() => setCount(category.id, count + 1)}
                        />
                    </Box>
                }
            />
        );
    }

    return (
        <Panel flush title={t('menu.choices')} icon="checklist">
            {categories.filter(({ id }) => countOf(id) > 0).map(choiceRow)}
            <Box className="gap-3 p-4">
                {value.length === 0 && <Words tone="muted">{t('menu.choicesHint')}</Words>}
                <PillButton
                    variant="outlined"
                    icon="plus"
                    title={t('menu.addChoice')}
                    onPress={() => setAdding(true)}
                />
            </Box>
            {isAdding && (
                <Sheet
                    title={t('menu.addChoice')}
                    onClose={() => setAdding(false)}
                    footer={<PillButton title={t('common.done')} onPress={() => setAdding(false)} />}
                >
                    <OptionList
                        options={optionsOf(records, 'category', categories, format)}
                        isChosen={(id) => countOf(id) > 0}
                        onPress={(id) => setCount(id, countOf(id) > 0 ? 0 : 1)}
                    />
                </Sheet>
            )}
        </Panel>
    );
}
