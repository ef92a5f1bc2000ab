// Amounts enter and leave as rupees; in between they are whole paise, which floats add and multiply exactly.
const toPaise = (rupees) => Math.round(rupees * 100);

// Adding zero turns -0 into 0.
const toRupees = (paise) => Math.round(paise) / 100 + 0;

export const sumMoney = (list, pick = (amount) => amount) =>
    toRupees(list.reduce((paise, entry) => paise + toPaise(pick(entry)), 0));

export const subtractMoney = (amount, less) => toRupees(toPaise(amount) - toPaise(less));

export const multiplyMoney = (amount, times) => toRupees(toPaise(amount) * times);
