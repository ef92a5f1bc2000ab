// The Contact Picker API, which Chrome has on Android.

export const canPickContact = 'contacts' in navigator;

export async function pickContact() {
    const [contact] = await navigator.contacts.select(['name', 'tel']);
    return contact ? { name: contact.name[0] ?? '', numbers: contact.tel } : null;
}
