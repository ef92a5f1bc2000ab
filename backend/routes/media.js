import { isUuid } from '#domain/records/fields.js';
import { LIMITS } from '#domain/values/limits.js';
import ApiError from '../services/ApiError.js';
import { loadPhoto, savePhoto } from '../services/media/photos.js';

export default async function mediaRoutes(app, { database, settings }) {
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, async (request, bytes) => bytes);
    app.setErrorHandler((fault) => {
        throw fault.code === 'FST_ERR_CTP_BODY_TOO_LARGE' ? new ApiError('photo_too_large') : fault;
    });

    app.post('/media', { bodyLimit: LIMITS.photoBytes }, async (request, reply) => {
        if (!request.body) throw new ApiError('not_a_photo');
        return reply.code(201).send({ key: await savePhoto(database.sql, request.ownerId, request.body, settings) });
    });

    app.get('/media/:key', async ({ ownerId, params: { key } }, reply) => {
        if (!isUuid(key)) throw new ApiError('not_found');
        const bytes = await loadPhoto(database.sql, ownerId, key);
        return reply.type('image/jpeg').send(bytes);
    });
}
