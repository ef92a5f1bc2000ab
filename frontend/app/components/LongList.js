import { useEffect, useState } from 'react';
import { ListBox } from './elements';

const AFTER_OPENING_MS = 200;
// Longer than one finger takes between two keys.
const TYPING_PAUSE_MS = 1000;

/**
 * A FlatList that draws its first screenful first: when it opens, and again after each search or change of filter.
 * The rest follows after a pause, or as soon as the list is scrolled.
 */
export default function LongList({
    rows,
    firstRows = 10, // how many fill a phone's screen
    filter = '', // a text that changes with whatever chooses the rows
    ...listProps
}) {
    const [settled, setSettled] = useState(null);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(filter), settled === null ? AFTER_OPENING_MS : TYPING_PAUSE_MS);
        return () => clearTimeout(timer);
    }, [filter, settled]);
    return (
        <ListBox
            data={filter === settled ? rows : rows.slice(0, firstRows)}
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
