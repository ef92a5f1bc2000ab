import { useEffect, useMemo, useState } from 'react';
import { ListBox } from './elements';
import SimilarHeading from './SimilarHeading.js';

const AFTER_OPENING_MS = 200;
// Longer than one finger takes between two keys.
const TYPING_PAUSE_MS = 1000;

const SIMILAR = {};
const idOf = (row) => row.id;

/**
 * A list that draws its first screenful first: when it opens, and again after each search or change of filter.
 * The rest follows after a pause, or as soon as the list is scrolled.
 */
export default function LongList({
    rows,
    firstRows = 10, // how many fill a phone's screen
    filter = '', // a text that changes with whatever chooses the rows
    similar = null, // a stable `() => rows` that are only like the search; they follow under a heading
    keyExtractor = idOf,
    renderItem, // given `{ item, index, count }`, which start afresh under that heading
    ...listProps
}) {
    const [settled, setSettled] = useState(null);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(filter), settled === null ? AFTER_OPENING_MS : TYPING_PAUSE_MS);
        return () => clearTimeout(timer);
    }, [filter, settled]);
    // They cost more to find, so they wait while they are out of view.
    const reachesEnd = filter === settled || rows.length < firstRows;
    const all = useMemo(() => {
        const more = reachesEnd && similar ? similar() : [];
        return more.length > 0 ? [...rows, SIMILAR, ...more] : rows;
    }, [rows, similar, reachesEnd]);

    function renderRow({ item, index }) {
        if (item === SIMILAR) return <SimilarHeading className="px-4 pb-2 pt-3" />;
        const skipped = rows.length + 1;
        if (index < skipped) return renderItem({ item, index, count: rows.length });
        return renderItem({ item, index: index - skipped, count: all.length - skipped });
    }

    return (
        <ListBox
            data={filter === settled ? all : all.slice(0, firstRows)}
            keyExtractor={(row, index) => (row === SIMILAR ? 'similar' : keyExtractor(row, index))}
            renderItem={renderRow}
            initialNumToRender={firstRows}
            maxToRenderPerBatch={Math.max(2, Math.floor(firstRows / 2))}
            windowSize={5}
            onScroll={() => setSettled(filter)}
            keyboardShouldPersistTaps="handled"
            // Keeps `renderItem`'s identity, so that a new batch of rows does not redraw those before it.
            strictMode
            {...listProps}
        />
    );
}
