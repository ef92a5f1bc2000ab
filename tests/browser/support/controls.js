/** The control of exactly this name on the screen that is showing. */
export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });

/** The dialog or sheet on top. */
export const dialog = (page) => page.getByRole('dialog').last();
