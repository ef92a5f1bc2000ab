import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform } from 'react-native';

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

const CHAT_LINKS = {
    whatsapp: (digits, text) => `whatsapp://send?phone=91${digits}&text=${text}`,
    sms: (digits, text) => `sms:+91${digits}${Platform.OS === 'ios' ? '&' : '?'}body=${text}`,
};

/** Opens 'whatsapp' or 'sms' at a number, with the text ready to send. Rejects on a phone that lacks the app. */
export async function openChat(app, digits, text) {
    // The target spares a browser an empty new tab.
    await Linking.openURL(CHAT_LINKS[app](digits, encodeURIComponent(text)), '_self');
    return 'shared';
}
