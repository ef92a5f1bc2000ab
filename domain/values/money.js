// Amounts enter and leave as rupees; in between they are whole paise, which floats add and multiply exactly.
const toPaise = (rupees) => Math.round(rupees * 100);

// Adding zero turns -0 into 0.
const toRupees = (paise) => Math.round(paise) / 100 + 0;

export function sumMoney(list, pick) {
    let paise = 0;
    for (let at = 0; at < list.length; at++) paise += toPaise(pick ? pick(list[at]) : list[at]);
    return toRupees(paise);
}

export const subtractMoney = (amount, less) => toRupees(toPaise(amount) - toPaise(less));

export const multiplyMoney = (amount, times) => toRupees(toPaise(amount) * times);

/** `amount × part ÷ whole` to the nearest paisa, a half going up. `part` and `whole` are whole numbers. */
export function shareOfMoney(amount, part, whole) {
    const raised = 2 * toPaise(amount) * part + whole;
    return toRupees((raised - (raised % (2 * whole))) / (2 * whole));
}
