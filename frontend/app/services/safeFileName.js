// A file system allows 255 bytes, and a Devanagari letter takes three.
const LONGEST_STEM = 70;

/** A name made from typed text, fit for any file system and unable to leave its folder. */
export function safeFileName(name) {
    const [, stem, extension = ''] = /^(.*?)(\.[a-z]{2,4})?$/s.exec(name);
    const words = stem.replace(/[^\p{L}\p{M}\p{N}\u200d_-]+/gu, ' ').trim();
    return (Array.from(words).slice(0, LONGEST_STEM).join('').trim() || '_') + extension;
}
