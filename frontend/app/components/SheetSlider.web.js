import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SheetHandle from './SheetHandle.js';

// The browser slides it, which spares the web a megabyte of gesture and animation libraries.

const CLOSING_DRAG = 80;

const styles = StyleSheet.create({
    panel: {
        position: 'absolute',
        inset: 0,
        top: '8%',
        animationDuration: '120ms',
        animationKeyframes: [{ from: { transform: 'translateY(25%)' }, to: { transform: 'translateY(0)' } }],
    },
    handle: { touchAction: 'none', userSelect: 'none' },
});

export default function SheetSlider({ onClose, children }) {
    const [grabbedAt, setGrabbedAt] = useState(0);
    const [distance, setDistance] = useState(0);
    const draggedBy = ({ nativeEvent }) => Math.max(0, nativeEvent.pageY - grabbedAt);

    return (
        <View style={[styles.panel, { transform: `translateY(${distance}px)` }]}>
            <View
                style={styles.handle}
                onStartShouldSetResponder={() => true}
                onResponderTerminationRequest={() => false}
                onResponderGrant={({ nativeEvent }) => setGrabbedAt(nativeEvent.pageY)}
                onResponderMove={(event) => setDistance(draggedBy(event))}
                onResponderRelease={(event) => (draggedBy(event) > CLOSING_DRAG ? onClose() : setDistance(0))}
                onResponderTerminate={() => setDistance(0)}
            >
                <SheetHandle />
            </View>
            {children}
        </View>
    );
}
