import { useNavigation } from '@react-navigation/native';

/** A screen opened by its link may have nothing under it; Back then leads to the stack's first screen. */
export default function useGoBack() {
    const navigation = useNavigation();
    return () =>
        navigation.canGoBack() ? navigation.goBack() : navigation.replace(navigation.getState().routeNames[0]);
}
