const VOWEL_OF_SIGN = Object.fromEntries('ाआ िइ ीई ुउ ूऊ ृऋ ॅॲ ॆए ेए ैऐ ॉऑ ॊओ ोओ ौऔ'.split(' ').map((pair) => [...pair]));

/** A Devanagari word with one letter for each sound, the unwritten a among them: काळे is क आ ळ ए, and भजी is भ अ ज ई. */
export const soundsOf = (word) =>
    word
        .replace(/ॐ/g, 'ओम्')
        .replace(/([ाआ])ँ/g, 'ॉं')
        .replace(/^ॉ/, 'ऑ')
        .replace(/([क-ह])ँ/g, '$1ॅं')
        .replace(/अँ/g, 'ॲं')
        .replace(/ँ/g, 'ं')
        .replace(/[क-ह](?![ा-्])/g, '$&अ')
        .replace(/[ा-्]/g, (sign) => VOWEL_OF_SIGN[sign] ?? '');

/** A pattern in which V is any vowel and C any consonant, of `soundsOf` or of Latin letters. */
export const soundPattern = (source, flags) =>
    new RegExp(source.replace(/V/g, '[अ-औॲaeiou]').replace(/C/g, '[क-हb-df-hj-np-tv-z]'), flags);
