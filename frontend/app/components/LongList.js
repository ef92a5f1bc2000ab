import { useEffect, useState } from 'react';
import { FlatList } from 'react-native';

const TYPING_PAUSE_MS = 200;

/** A FlatList that draws its first screenful first: when it opens, and again after each search or change of filter. */
export default function LongList({
    rows,
    firstRows = 10, // how many fill a phone's screen
    filter = '', // a text that changes with whatever chooses the rows
    ...listProps
}) {
    const [settled, setSettled] = useState(filter);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(filter), TYPING_PAUSE_MS);
        return () => clearTimeout(timer);
    }, [filter]);
    return (
        <FlatList
            data={filter === settled ? rows : rows.slice(0, firstRows)}
            initialNumToRender={firstRows}
            maxToRenderPerBatch={Math.max(2, Math.floor(firstRows / 2))}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            // Keeps `renderItem`'s identity, so that a new batch of rows does not redraw those before it.
            strictMode
            {...listProps}
        />
    );
}
