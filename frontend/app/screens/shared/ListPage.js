import { searchIn } from '@catering/domain/values/search.js';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import EmptyState from '../../components/EmptyState.js';
import SearchField from '../../components/fields/SearchField.js';
import PillButton from '../../components/PillButton.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useSyncStatus } from '../../store/hooks.js';
import Page from './Page.js';
import usePullToSync from './usePullToSync.js';

const idOf = (row) => row.id;

/** The one list pattern: search, filters, a virtualised list, an empty state and an add button. */
export default function ListPage({
    title,
    rows, // in the order shown; keep the array's identity between renders
    renderRow,
    keyOf = idOf,
    // { textsOf, placeholder?, among?, empty? }: a stable `textsOf`, rows to search in place of those shown, and what
    // to say when nothing is found. A list with a search of its own gives a stable `find(query)` for `textsOf`.
    search = null,
    tabs = null, // chips that swap this list for another, above the search
    header = null, // filters and sums, above the rows
    empty, // { icon, title, hint?, action? }
    add = null, // { title, onPress }
    addStays = false, // the add button floats over an empty list too, where a tall header would push it out of view
    actions = null, // as Page takes them
    spaced = false, // the rows are cards of their own, not ListRows
}) {
    const { t } = useLanguage();
    const { firstSyncDone } = useSyncStatus();
    const refreshControl = usePullToSync();
    const [typed, setTyped] = useState('');
    const query = useDeferredValue(search ? typed.trim() : '');
    const { textsOf, find } = search ?? {};
    const among = search?.among ?? rows;
    const found = useMemo(() => {
        if (!query) return rows;
        return find ? find(query) : searchIn(among, query, textsOf);
    }, [rows, among, query, textsOf, find]);

    function emptyState() {
        if (query && among.length)
            return {
                icon: 'search',
                title: t('common.nothingFound'),
                hint: t('common.nothingFoundHint'),
                ...search.empty,
            };
        if (!firstSyncDone) return { icon: 'sync', title: t('sync.firstSync'), hint: t('sync.firstSyncHint') };
        return empty;
    }

    function rowFrame(index) {
        if (spaced) return 'pb-3';
        return `overflow-hidden ${index === 0 ? 'rounded-t-xl' : ''} ${index === found.length - 1 ? 'rounded-b-xl' : ''}`;
    }

    return (
        <Page title={title} actions={actions} scrolls={false}>
            <FlatList
                data={found}
                keyExtractor={keyOf}
                renderItem={({ item, index }) => <View className={rowFrame(index)}>{renderRow(item, index)}</View>}
                initialNumToRender={spaced ? 5 : 10}
                maxToRenderPerBatch={spaced ? 2 : 5}
                windowSize={5}
                refreshControl={refreshControl}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerClassName="px-5 pb-24"
                ListHeaderComponent={
                    <View className="gap-3 pb-3 pt-1">
                        {tabs}
                        {search && <SearchField value={typed} onChange={setTyped} placeholder={search.placeholder} />}
                        {header}
                    </View>
                }
                ListEmptyComponent={<EmptyState action={addStays ? null : add} {...emptyState()} />}
            />
            {add && (addStays || found.length > 0) && (
                <View className="absolute bottom-4 right-5 max-w-[85%]">
                    <PillButton icon="plus" title={add.title} onPress={add.onPress} />
                </View>
            )}
        </Page>
    );
}
