const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
    constructor(source) {
        this.source = source;
    }
}

function sourceOf(part) {
    if (part instanceof Markup) return part.source;
    if (Array.isArray(part)) return part.map(sourceOf).join('');
    return String(part || '').replace(/[&<>"']/g, (sign) => ENTITIES[sign]);
}

/** A template tag that escapes every inserted text, but not other `markup`. Read the result's `source`. */
export const markup = (pieces, ...parts) =>
    new Markup(pieces.reduce((source, piece, at) => source + sourceOf(parts[at - 1]) + piece));

/** Markup that a library made, with none of the owner's text in it. */
export const trusted = (source) => new Markup(source);
