import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

/** Resolves to 'copied'; rejects where the clipboard is refused. */
export async function copyText(text) {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
    return 'copied';
}

/** Opens the dialler. With +91 a landline's ten digits connect too. */
export async function callPhone(digits) {
    await Linking.openURL(`tel:+91${digits}`);
    return 'dialled';
}
