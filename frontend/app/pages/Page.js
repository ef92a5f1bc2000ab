import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '../components/elements';
import { KeyboardRoom } from '../components/keyboard';
import PageHeader from './PageHeader.js';
import useIsTab from './useIsTab.js';

const PLAIN_SCROLL = {};

/** The frame of every screen: safe areas, header, a body that stays clear of the keyboard, and a pinned footer. */
export default function Page({
    title,
    actions = null, // RoundButtons at the header's end
    footer = null, // stays in view, above the keyboard
    scrolls = true, // false for a body that is a list of its own
    scrollProps = PLAIN_SCROLL,
    children,
}) {
    const insets = useSafeAreaInsets();
    const bottom = useIsTab() ? 0 : insets.bottom;

    return (
        <Box className="w-full max-w-2xl flex-1 self-center" style={{ paddingTop: insets.top, paddingBottom: bottom }}>
            <PageHeader title={title} actions={actions} />
            <KeyboardRoom
                scrollProps={scrolls ? scrollProps : null}
                bottomInset={bottom}
                footer={footer && <Box className="gap-2 border-t border-highlight bg-surface px-5 py-2">{footer}</Box>}
            >
                <Box className={scrolls ? 'gap-4 px-5 pb-6 pt-2' : 'relative flex-1'}>{children}</Box>
            </KeyboardRoom>
        </Box>
    );
}
