import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's Back calls `onBack` in place of leaving the screen. With null it is left to others. */
export default function useHardwareBack(onBack) {
    useEffect(() => {
        if (Platform.OS !== 'android' || !onBack) return undefined;
        return BackHandler.addEventListener('hardwareBackPress', () => {
            onBack();
            return true;
        }).remove;
    }, [onBack]);
}
