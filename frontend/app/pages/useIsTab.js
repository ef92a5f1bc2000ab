import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

export default function useIsTab() {
    return useContext(BottomTabBarHeightContext) !== undefined;
}
