import { useEffect } from 'react';
import SimpleToast from 'react-native-simple-toast';

export default function Toast({ text, onDone }) {
    useEffect(() => {
        SimpleToast.show(text, SimpleToast.SHORT);
        onDone();
    }, [text, onDone]);
    return null;
}
