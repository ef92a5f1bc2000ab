import BottomSheet from '@gorhom/bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import SheetHandle from './SheetHandle.js';

const HEIGHT = ['92%'];
const QUICKLY = { duration: 160 };

/** The part of a Sheet that slides up, and that its handle drags down. */
export default function SheetSlider({ onClose, children }) {
    return (
        <BottomSheet
            snapPoints={HEIGHT}
            topInset={useSafeAreaInsets().top}
            animationConfigs={QUICKLY}
            enableDynamicSizing={false}
            enableContentPanningGesture={false}
            enableOverDrag={false}
            enablePanDownToClose
            onClose={onClose}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={null}
            handleComponent={SheetHandle}
        >
            {children}
        </BottomSheet>
    );
}
