/** A form's `check`: an entry of no money is a slip of the thumb. */
export const needsAmount = ({ amount }) => (amount === 0 ? { amount: { code: 'amount_needed' } } : {});
