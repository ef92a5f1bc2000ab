export default {
    'errors.ai_limit_reached': 'You have used today’s 30 AI requests. Try again tomorrow, or enter it by hand.',
    'errors.job_timed_out': 'This took too long and was stopped. Nothing was saved. Try again.',
    'errors.job_interrupted': 'The server stopped before it finished. Nothing was saved. Try again.',
    'errors.job_failed': 'This could not be finished. Nothing was saved. Try again.',
    'errors.could_not_read_menu': 'Could not read menu. Take a sharp photo of the whole page in good light.',
    'errors.unknown_dish':
        'There is no recipe for a dish of this name. Try its common name, or enter the ingredients by hand.',
};
