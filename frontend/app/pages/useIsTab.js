import { useNavigation } from '@react-navigation/native';

export default function useIsTab() {
    return useNavigation().getState().type === 'tab';
}
