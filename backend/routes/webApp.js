import { existsSync } from 'node:fs';
import path from 'node:path';
import staticFiles from '@fastify/static';
import ApiError from '../services/ApiError.js';
import { API_URL, CONTENT_HASH } from './urls.js';

function setCaching(response, file) {
    const isHashed = CONTENT_HASH.test(path.basename(file));
    response.setHeader('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

const isAppLink = ({ method, url }) =>
    (method === 'GET' || method === 'HEAD') && !API_URL.test(url) && !path.posix.extname(url.split('?')[0]);

/** Serves the built web app, if there is one, and its page for every link of the app. */
export default async function webApp(app, { webDir }) {
    await app.register(staticFiles, {
        root: path.resolve(webDir),
        cacheControl: false,
        preCompressed: true,
        dotfiles: 'ignore',
        setHeaders: setCaching,
    });

    app.setNotFoundHandler((request, reply) => {
        if (!isAppLink(request) || !existsSync(path.join(webDir, 'index.html'))) throw new ApiError('not_found');
        return reply.sendFile('index.html');
    });
}
