import ApiError from '../services/ApiError.js';

/** Behind a proxy, serves only what reached the proxy over HTTPS. Its own health checks come plain. */
export async function refuseUnencrypted(request) {
    if (request.protocol !== 'https' && request.url !== '/health') throw new ApiError('https_required');
}
