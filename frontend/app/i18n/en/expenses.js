export default {
    'expenses.title': 'Expenses',
    'expenses.add': 'Add expense',
    'expenses.none': 'No expenses here',
    'expenses.noneHint': "Enter gas, transport and rent. A vendor's bill goes in that vendor's ledger.",
    'expenses.categories': 'Expense categories',
    'expenses.categoryHint': 'For example: gas, transport, rent.',
    'expenses.bookingHint': "If it was for one event, it counts in that event's profit.",
    'expenses.isWage': 'A wage is changed on its booking, under Staff',
    'expenses.toBooking': 'Open the booking',
};
