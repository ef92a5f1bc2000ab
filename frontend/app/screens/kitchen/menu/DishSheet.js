import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, ScrollBox } from '../../../components/elements';
import SearchField from '../../../components/fields/SearchField.js';
import Glyph from '../../../components/Glyph.js';
import { useKeyboardHeight } from '../../../components/keyboard';
import Overlay from '../../../components/Overlay.js';
import PillButton from '../../../components/PillButton.js';
import RoundButton from '../../../components/RoundButton.js';
import Tappable from '../../../components/Tappable.js';
import useHardwareBack from '../../../components/useHardwareBack.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import DishBrowser from './DishBrowser.js';
import NewDishPrompt from './NewDishPrompt.js';

/** Picks dishes on the whole screen, for as long as it is rendered. */
export default function DishSheet({
    summary = null, // an element beside Done, such as the running total
    onClose,
    ...browsing // DishBrowser's props
}) {
    const { t } = useLanguage();
    const { top, bottom } = useSafeAreaInsets();
    const keyboardHeight = useKeyboardHeight();
    const [newName, setNewName] = useState(null);

    useEffect(() => {
        Keyboard.dismiss();
        return Keyboard.dismiss;
    }, []);

    const isAdding = newName !== null;
    useHardwareBack(isAdding ? null : onClose);

    return (
        <>
            <Overlay>
                <Box role="dialog" aria-modal aria-label={t('menu.chooseDishes')} className="absolute inset-0">
                    <Box
                        className="flex-1 bg-canvas"
                        style={{ paddingTop: top, paddingBottom: keyboardHeight || bottom }}
                    >
                        <Searching browsing={browsing} onCreate={setNewName} onClose={onClose} />
                        {keyboardHeight === 0 && (
                            <Box className="border-t border-highlight bg-surface">
                                <Chosen ids={browsing.chosenIds} onDrop={browsing.onToggle} />
                                <Box className="flex-row flex-wrap items-center justify-end gap-x-3 px-4 py-1.5">
                                    {summary}
                                    <PillButton
                                        compact
                                        title={t('common.done')}
                                        onPress={onClose}
                                        className={summary ? 'min-w-20' : 'grow'}
                                    />
                                </Box>
                            </Box>
                        )}
                    </Box>
                </Box>
            </Overlay>
            {isAdding && (
                <NewDishPrompt
                    typedName={newName}
                    onSaved={(id) => browsing.chosenIds.includes(id) || browsing.onToggle(id)}
                    onClose={() => setNewName(null)}
                />
            )}
        </>
    );
}

// What is typed stays on this side of the overlay, which draws a frame later.
function Searching({ browsing, onCreate, onClose }) {
    const { t } = useLanguage();
    const [query, setQuery] = useState('');
    const typed = query.trim();
    return (
        <>
            <Box className="flex-row items-center gap-1 px-1 py-1.5">
                <RoundButton variant="bare" icon="arrow-left" label={t('common.close')} onPress={onClose} />
                <Box className="flex-1">
                    <SearchField value={query} onChange={setQuery} />
                </Box>
                <RoundButton variant="bare" icon="plus" label={t('menu.addDish')} onPress={() => onCreate(typed)} />
            </Box>
            <DishBrowser {...browsing} typed={typed} onCreate={onCreate} />
        </>
    );
}

/** The latest first, so that a tap shows at once. */
function Chosen({ ids, onDrop }) {
    if (ids.length === 0) return null;
    return (
        <ScrollBox
            horizontal
            showsHorizontalScrollIndicator={false}
            className="grow-0"
            contentContainerClassName="gap-2 px-4"
        >
            {[...ids].reverse().map((id) => (
                <ChosenDish key={id} id={id} onDrop={onDrop} />
            ))}
        </ScrollBox>
    );
}

function ChosenDish({ id, onDrop }) {
    const { t, format } = useLanguage();
    const name = format.name(useRecords().stored('menu_item', id));
    return (
        <Tappable aria-label={t('menu.dropDish', { name })} onPress={() => onDrop(id)} className="justify-center">
            <Box className="flex-row items-center gap-1.5 rounded-full bg-tint px-3 py-1">
                <Words variant="label" tone="brand">
                    {name}
                </Words>
                <Glyph name="x" size={14} />
            </Box>
        </Tappable>
    );
}
