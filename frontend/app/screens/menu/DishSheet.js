import { searchIn } from '@catering/domain/values/search.js';
import { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import ButtonRow from '../../components/ButtonRow.js';
import EmptyState from '../../components/EmptyState.js';
import SearchField from '../../components/fields/SearchField.js';
import PillButton from '../../components/PillButton.js';
import Sheet from '../../components/Sheet.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useRecords } from '../../store/hooks.js';
import { nameTexts } from '../shared/names.js';
import RecordPrompt from '../shared/RecordPrompt.js';
import DishRow from './DishRow.js';
import { dishInputs } from './inputs.js';
import useDishRows from './useDishRows.js';

export default function DishSheet({ chosenIds, onToggle, onClose }) {
    const { t } = useLanguage();
    const [isCreating, setCreating] = useState(false);
    const footer = (
        <ButtonRow>
            <PillButton
                variant="outlined"
                icon="plus"
                title={t('menu.addDish')}
                onPress={() => setCreating(true)}
                className="grow"
            />
            <PillButton title={t('common.done')} onPress={onClose} className="grow" />
        </ButtonRow>
    );

    return (
        <>
            <Sheet title={t('menu.chooseDishes')} onClose={onClose} footer={footer}>
                <DishChoices chosenIds={chosenIds} onToggle={onToggle} />
            </Sheet>
            {isCreating && (
                <RecordPrompt
                    table="menu_item"
                    title={t('menu.addDish')}
                    inputs={dishInputs(t)}
                    onSaved={onToggle}
                    onClose={() => setCreating(false)}
                />
            )}
        </>
    );
}

function DishChoices({ chosenIds, onToggle }) {
    const { t } = useLanguage();
    const [query, setQuery] = useState('');
    const all = useRecords().all('menu_item');
    const offered = useMemo(() => all.filter((dish) => !dish.archived), [all]);
    const rows = useDishRows(offered);

    return (
        <>
            <View className="px-5 py-3">
                <SearchField value={query} onChange={setQuery} />
            </View>
            <FlatList
                data={query.trim() ? searchIn(offered, query, nameTexts) : rows}
                extraData={chosenIds}
                keyboardShouldPersistTaps="handled"
                ListEmptyComponent={
                    <EmptyState icon="book" title={query ? t('common.nothingFound') : t('menu.noDishes')} />
                }
                renderItem={({ item }) =>
                    item.heading ?? (
                        <DishRow dish={item} checked={chosenIds.includes(item.id)} onPress={() => onToggle(item.id)} />
                    )
                }
            />
        </>
    );
}
