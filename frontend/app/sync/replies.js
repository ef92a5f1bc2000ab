// What the API answers when a call has worked. A proxy's maintenance page or a Wi-Fi login page also answers 200.

const isText = (value) => typeof value === 'string' && value !== '';
const isObject = (value) => typeof value === 'object' && value !== null;
const having =
    (...names) =>
    (data) =>
        names.every((name) => isText(data?.[name]));

const isNewSession = having('token', 'owner_id', 'recovery_code');

const isPage = (data) =>
    having('next', 'epoch')(data) && isObject(data.records) && Object.values(data.records).every(Array.isArray);

const answersEachChange = (data, { changes }) =>
    having('seen', 'epoch')(data) &&
    data.results?.length === changes.length &&
    changes.every(({ id }, at) => data.results[at]?.id === id && Number.isInteger(data.results[at].status));

const isJob = (data) =>
    having('id')(data) &&
    { pending: true, done: isObject(data.result), failed: isText(data.error) }[data.status] === true;

function isJpeg(data) {
    const bytes = new Uint8Array(isObject(data) ? data : 0);
    return bytes[0] === 0xff && bytes[1] === 0xd8;
}

const SUCCESS = {
    'post /auth/signup': [201, isNewSession],
    'post /auth/login': [200, having('token', 'owner_id')],
    'post /auth/recover': [200, isNewSession],
    'post /auth/standing': [200, (data) => ['open', 'deleted', 'unknown'].includes(data?.standing)],
    'post /auth/logout': [204],
    'post /auth/logout-others': [204],
    'post /account/password': [200, having('recovery_code')],
    'post /account/recovery-code': [200, having('recovery_code')],
    'delete /account': [204],
    'get /sync': [200, isPage],
    'post /sync': [200, answersEachChange],
    'post /media': [201, having('key')],
    'get /media/:id': [200, isJpeg],
    'post /ai/jobs': [202, isJob],
    'get /ai/jobs/:id': [200, isJob],
};

export function isSuccess({ method, url, data: sent }, { status, data }) {
    const route = `${method} ${url}`;
    const [expected, hasBody = () => true] = SUCCESS[route] ?? SUCCESS[route.replace(/[^/]+$/, ':id')];
    return status === expected && hasBody(data, sent);
}

/** The `{ error, field? }` of a refusal in the API's own form, or null. */
export function errorIn({ status, data }) {
    return status >= 400 && isText(data?.error) && /^[a-z_]+$/.test(data.error) ? data : null;
}
