import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { findInterruptedPhoto } from '../../services/interruptedPhoto';

/** Goes back to the form whose photo was being taken when the system ended the app. */
export default function useInterruptedPhoto() {
    const navigation = useNavigation();
    useEffect(() => {
        findInterruptedPhoto().then((screen) => screen && navigation.navigate(screen.name, screen.params));
    }, [navigation]);
}
