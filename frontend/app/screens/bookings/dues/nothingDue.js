/** The empty state of a list of who owes. */
export default function nothingDue(t, navigation) {
    const action = { title: t('bookings.add'), onPress: () => navigation.navigate('NewBooking') };
    return { icon: 'check-circle', title: t('dues.none'), hint: t('dues.noneHint'), action };
}
