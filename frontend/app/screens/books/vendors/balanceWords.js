/** What a vendor's balance is called, and its amount without a sign. */
export default function balanceWords(balance, { t, format }) {
    const label = balance < 0 ? t('vendors.advance') : t('vendors.toPay');
    return { label, amount: format.money(Math.abs(balance)), tone: balance < 0 ? 'success' : 'ink' };
}
