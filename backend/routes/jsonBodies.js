import ApiError from '../services/ApiError.js';

// No body of the API comes near these, and parsing costs up to a hundred bytes of memory for each bracket or comma.
const MOST_DEPTH = 32;
const MOST_CONTAINERS = 200_000;
const MOST_VALUES = 400_000;
const MOST_FIELDS = 200;

const [QUOTE, BACKSLASH, COMMA, ...BRACKETS] = [...'"\\,[{]}'].map((sign) => sign.charCodeAt(0));
const [OPEN_LIST, OPEN_OBJECT, CLOSE_LIST, CLOSE_OBJECT] = BRACKETS;

function endOfString(text, start) {
    for (let end = start; (end = text.indexOf('"', end + 1)) > 0;) {
        let backslashes = 0;
        while (text.charCodeAt(end - backslashes - 1) === BACKSLASH) backslashes++;
        if (backslashes % 2 === 0) return end;
    }
    return text.length;
}

/** Counts what a JSON text holds without building it. `longestList` limits the lists that are fields of the body. */
function checkCounts(text, longestList) {
    const open = []; // the lists and objects that the text is inside
    let [containers, values] = [0, 0];
    for (let at = 0; at < text.length; at++) {
        const sign = text.charCodeAt(at);
        if (sign === QUOTE) at = endOfString(text, at);
        else if (sign === OPEN_LIST || sign === OPEN_OBJECT) {
            if (open.push({ isList: sign === OPEN_LIST, entries: 1 }) > MOST_DEPTH) throw new ApiError('bad_request');
            if (++containers > MOST_CONTAINERS) throw new ApiError('request_too_large');
        } else if (sign === CLOSE_LIST || sign === CLOSE_OBJECT) open.pop();
        else if (sign === COMMA && open.length > 0) {
            const inner = open[open.length - 1];
            inner.entries++;
            if (++values > MOST_VALUES || (!inner.isList && inner.entries > MOST_FIELDS))
                throw new ApiError('request_too_large');
            if (inner.isList && open.length === 2 && inner.entries > longestList?.most)
                throw new ApiError(longestList.error);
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
