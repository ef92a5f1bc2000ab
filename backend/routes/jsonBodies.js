import ApiError from '../services/ApiError.js';

// No body of the API comes near these, and parsing costs up to a hundred bytes of memory for each bracket or comma.
const MOST_DEPTH = 32;
const MOST_CONTAINERS = 200_000;
const MOST_VALUES = 600_000;

const [QUOTE, BACKSLASH, COMMA, ...BRACKETS] = [...'"\\,[{]}'].map((sign) => sign.charCodeAt(0));
const [OPEN_LIST, OPEN_OBJECT, CLOSE_LIST, CLOSE_OBJECT] = BRACKETS;

/** Counts what a JSON text holds without building it. `longestList` limits the lists that are fields of the body. */
function checkCounts(text, longestList) {
    let [depth, containers, values, listed] = [0, 0, 0, 0];
    for (let at = 0; at < text.length; at++) {
        const sign = text.charCodeAt(at);
        if (sign === QUOTE) {
            for (at++; at < text.length && text.charCodeAt(at) !== QUOTE; at++)
                if (text.charCodeAt(at) === BACKSLASH) at++;
        } else if (sign === OPEN_LIST || sign === OPEN_OBJECT) {
            if (++depth > MOST_DEPTH) throw new ApiError('bad_request');
            if (++containers > MOST_CONTAINERS) throw new ApiError('request_too_large');
            if (depth === 2) listed = sign === OPEN_LIST ? 1 : -Infinity;
        } else if (sign === CLOSE_LIST || sign === CLOSE_OBJECT) depth--;
        else if (sign === COMMA) {
            if (++values > MOST_VALUES) throw new ApiError('request_too_large');
            if (depth === 2 && ++listed > longestList?.most) throw new ApiError(longestList.error);
        }
    }
}

/** A route's `config.longestList` is `{ most, error }`. Many HTTP clients declare JSON even on a request with no body. */
export function acceptJsonOrNothing(app) {
    const parseJson = app.getDefaultJsonParser('error', 'error');
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
        if (!text) return done(null);
        try {
            checkCounts(text, request.routeOptions.config.longestList);
        } catch (refusal) {
            return done(refusal);
        }
        parseJson(request, text, done);
    });
}
