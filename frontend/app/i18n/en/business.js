export default {
    'business.name': 'Business name',
    'business.phone': 'Phone number',
    'business.address': 'Address',
    'business.both.en': 'Name and address in English',
    'business.both.mr': 'Name and address in Marathi',
    'business.address.en': 'Address in English',
    'business.address.mr': 'Address in Marathi',

    'business.terms.en': 'Terms in English',
    'business.terms.mr': 'Terms in Marathi',
    'business.termsHint': 'When you change a term, change it in both languages.',
    'business.useUsualTerms': 'Start from the usual terms',
    'business.usualTerms':
        'Half the amount is paid to confirm the booking, and the rest on the day of the event.\n' +
        'Please give the final count 3 days before the event.\n' +
        'We charge for the agreed plates or the plates served, whichever is more.\n' +
        'The customer arranges water, electricity and a place to cook.\n' +
        'The advance is not returned if the booking is cancelled in the last 7 days.',

    'business.codes': 'UPI, FSSAI and GST',
    'business.upi': 'UPI ID',
    'business.upiHint': 'Printed with a QR code. Scan it once yourself to be sure that it is yours.',
    'business.fssai': 'FSSAI number',
    'business.fssaiHint': 'A food business must print it on its receipts.',
    'business.gstinHint': 'Leave it empty if you do not charge GST.',
    'business.usualTax': 'GST on a new booking',
    'business.tax.none': 'None',
    'business.tax.extra': 'Extra',
    'business.tax.included': 'Included',
    'business.taxRate': 'GST rate',

    'business.look': 'Logo and quotations',
    'business.logo': 'Logo',
    'business.chooseLogo': 'Choose a logo',
    'business.removeLogo': 'Remove the logo',
    'business.quotationDays': 'Days that a quotation is valid for',

    'errors.invalid_gstin': 'A GSTIN has 15 letters and digits, and starts with the 2 digits of its state.',
    'errors.mistyped_gstin': 'One character of this GSTIN is wrong. Compare it with the certificate.',
    'errors.invalid_fssai': 'An FSSAI number has 14 digits.',
    'errors.invalid_upi_id': 'A UPI ID looks like name@bank. Copy it from your UPI app.',
};
