/** The URLs that belong to the API rather than to the web app. */
export const API_URL = /^\/(health|auth|account|sync|media|ai)([/?]|$)/;

/** In the name of a file of the web app whose content never changes. */
export const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;
