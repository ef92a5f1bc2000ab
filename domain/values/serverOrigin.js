import { plainTyping } from './digits.js';

const ADDRESS = /^(?:(https?)(?::\/*|\/+))?((?:[a-z0-9-]+\.)+[a-z0-9-]+)\.?(?::(\d{1,5}))?(?:[/?#].*)?$/;

/** A server's address as typed, or any link to it as pasted: `{ origin }` over HTTPS, or `{ error }`. */
export function readServerOrigin(typed) {
    const [, scheme, host, port = '443'] = ADDRESS.exec(plainTyping(typed).replace(/ /g, '').toLowerCase()) ?? [];
    if (!host || Number(port) > 65_535) return { error: 'invalid_server' };
    if (scheme === 'http') return { error: 'insecure_server' };
    return { origin: `https://${host}${port === '443' ? '' : `:${port}`}` };
}
