export default {
    'errors.customer_name_needed': "Enter the customer's name.",
    'errors.customer_phone_needed': "Enter the customer's 10-digit phone number.",
    'errors.phone_taken': 'This number already belongs to {{name}}.',
    'errors.menu_needed': 'Choose a package or at least one dish.',
    'errors.date_in_past': 'This day has passed. Choose today or a later day.',
    'errors.completed_needs_past_date': 'A completed event needs a date before today.',
    'errors.discount_too_large': 'The discount cannot be more than the subtotal, {{subtotal, money}}.',
    'errors.total_too_large': 'The total would be over {{max, money}}. Check the price and the headcount.',
};
