// The backend serves the web app itself.
export const CAN_CHOOSE_SERVER = false;
export const defaultServer = () => window.location.origin;
