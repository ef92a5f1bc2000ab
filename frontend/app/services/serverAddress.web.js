/** The backend serves the web app itself. */
export const serverAddress = () => window.location.origin;
