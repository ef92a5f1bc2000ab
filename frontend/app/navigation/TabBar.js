import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '../components/elements';
import Glyph from '../components/Glyph.js';
import { useIsKeyboardOpen } from '../components/keyboard';
import Tappable from '../components/Tappable.js';
import Words from '../components/Words.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { TABS } from './tabList.js';

/** Grows with the text size, which the stock bar's fixed height does not. */
export default function TabBar({ state, navigation: { navigate } }) {
    const insets = useSafeAreaInsets();
    const isTyping = useIsKeyboardOpen();
    if (isTyping) return null;
    return (
        <Box role="tablist" className="flex-row bg-bar" style={{ paddingBottom: insets.bottom }}>
            {TABS.map((tab, index) => (
                <TabButton key={tab.name} tab={tab} isCurrent={index === state.index} onOpen={navigate} />
            ))}
        </Box>
    );
}

function TabButton({ tab, isCurrent, onOpen }) {
    const { t } = useLanguage();
    return (
        <Tappable
            role="tab"
            aria-label={t(tab.titleKey)}
            aria-selected={isCurrent}
            onPress={() => onOpen(tab.name)}
            className="shrink grow basis-14 items-center gap-0.5 pb-1.5 pt-2"
        >
            <Box className={`h-8 w-14 items-center justify-center rounded-2xl ${isCurrent ? 'bg-onBar' : 'bg-bar'}`}>
                <Glyph name={tab.icon} size={24} tone={isCurrent ? 'bar' : 'onBar'} />
            </Box>
            <Words variant="tiny" tone="onBar" className="text-center">
                {t(tab.titleKey)}
            </Words>
        </Tappable>
    );
}
