export default [
    { name: 'NewPayment', path: 'bookings/:bookingId/pay', load: () => require('./NewPaymentPage.js').default },
    {
        name: 'CustomerPayment',
        path: 'customers/:customerId/pay',
        load: () => require('./CustomerPaymentPage.js').default,
    },
    { name: 'ChoosePayer', path: 'payments/new', load: () => require('./ChoosePayerPage.js').default },
    { name: 'Payment', path: 'payments/:customerPaymentId', load: () => require('./PaymentPage.js').default },
];
