import Refusal from '@catering/domain/records/Refusal.js';
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';

export const canPickContact = true;

/**
 * `{ name, numbers }` from the phone's own picker, or null if the owner backs out. This picker hands over the one
 * contact, so iOS asks for no permission; the newer `Contact.presentPicker` needs the whole address book to read it.
 */
export async function pickContact() {
    if (Platform.OS === 'android' && !(await requestPermissionsAsync()).granted) throw new Refusal('contacts_denied');
    const contact = await presentContactPickerAsync();
    if (!contact) return null;
    const { name, firstName, lastName, company, phoneNumbers = [] } = contact;
    return {
        name: name || [firstName, lastName].filter(Boolean).join(' ') || company || '',
        numbers: phoneNumbers.map(({ number }) => number ?? ''),
    };
}
