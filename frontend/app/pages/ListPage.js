import { searchIn, similarIn } from '@catering/domain/values/search.js';
import { memo, useMemo, useState } from 'react';
import { Box } from '../components/elements';
import EmptyState from '../components/EmptyState.js';
import SearchField from '../components/fields/SearchField.js';
import LongList from '../components/LongList.js';
import PillButton from '../components/PillButton.js';
import useSearchWarmUp from '../components/useSearchWarmUp.js';
import { useLanguage } from '../i18n/useLanguage.js';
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
    // to say when nothing is found. A list with a search of its own also gives a stable `find(query)`,
    // and one with filters of its own a stable `findSimilar(query)`.
    search = null,
    tabs = null, // chips that swap this list for another, above the search
    header = null, // filters and sums, above the rows
    footer = null, // below the rows
    filter = '', // a text that changes with the header's filters
    firstRows = null, // how many rows show below a tall header
    empty, // { icon, title, hint?, action? }
    add = null, // { title, onPress }
    addStays = false, // the add button floats over an empty list too, where a tall header would push it out of view
    actions = null, // as Page takes them
    spaced = false, // the rows are cards of their own, not ListRows
}) {
    const { t } = useLanguage();
    const refreshControl = usePullToSync();
    const [typed, setTyped] = useState('');

    const { textsOf, find, findSimilar } = search ?? {};
    const among = search?.among ?? rows;
    const isSearchable = !!search && among.length > 0;
    const query = isSearchable ? typed.trim() : '';
    useSearchWarmUp(among, textsOf);
    const found = useMemo(() => {
        if (!query) return rows;
        return find ? find(query) : searchIn(among, query, textsOf);
    }, [rows, among, query, textsOf, find]);
    const similar = query ? () => (findSimilar ? findSimilar(query) : similarIn(among, query, textsOf)) : null;

    const addFloats = addStays || !!query || found.length > 0;

    function emptyState() {
        if (query)
            return {
                icon: 'search',
                title: t('common.nothingFound'),
                hint: t('common.nothingFoundHint'),
                ...search.empty,
            };
        return empty;
    }

    return (
        <Page title={title} actions={actions} scrolls={false}>
            <LongList
                rows={found}
                similar={similar}
                firstRows={firstRows ?? (spaced ? 5 : 10)}
                filter={`${filter} ${query}`}
                keyExtractor={keyOf}
                renderItem={({ item, index, count }) => (
                    <RowFrame
                        row={item}
                        index={index}
                        isLast={!spaced && index === count - 1}
                        spaced={spaced}
                        renderRow={renderRow}
                    />
                )}
                refreshControl={refreshControl}
                keyboardDismissMode="on-drag"
                contentContainerClassName="px-5 pb-24"
                ListHeaderComponent={
                    <Box className="gap-3 pb-3 pt-1">
                        {tabs}
                        {isSearchable && (
                            <SearchField value={typed} onChange={setTyped} placeholder={search.placeholder} />
                        )}
                        {header}
                    </Box>
                }
                ListFooterComponent={footer}
                ListEmptyComponent={<EmptyState action={addFloats ? null : add} {...emptyState()} />}
            />
            {add && addFloats && (
                <Box className="absolute bottom-4 right-5 max-w-[85%]">
                    <PillButton icon="plus" title={add.title} onPress={add.onPress} />
                </Box>
            )}
        </Page>
    );
}

const RowFrame = memo(function RowFrame({ row, index, isLast, spaced, renderRow }) {
    const corners = `overflow-hidden ${index === 0 ? 'rounded-t-xl' : ''} ${isLast ? 'rounded-b-xl' : ''}`;
    return <Box className={spaced ? 'pb-3' : corners}>{renderRow(row, index)}</Box>;
});
