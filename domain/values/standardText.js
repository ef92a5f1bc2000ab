// Keyboards build some letters out of parts, which a font draws on a dotted circle. Each becomes Unicode's own letter.
const BUILT_LETTERS = [
    [/[\u200c\u200d]+(?=[ँंा-ौ])/g, ''],
    [/([ँं])([ा-ौ])/g, '$2$1'],
    [/([ँंा-्])\1+/g, '$1'],
    [/ाॅ|ॅा/g, 'ॉ'],
    [/ाे|ेा/g, 'ो'],
    [/ाै|ैा/g, 'ौ'],
    [/अा/g, 'आ'],
    [/अॉ|आॅ/g, 'ऑ'],
    [/अो|आे/g, 'ओ'],
    [/अौ|आै/g, 'औ'],
    [/अॅ|एॅ|ऍ/g, 'ॲ'],
    [/अे/g, 'ए'],
    [/अै|एे/g, 'ऐ'],
    [/अि/g, 'इ'],
    [/अी|र्इ/g, 'ई'],
    [/अू|उु/g, 'ऊ'],
    [/अु/g, 'उ'],
    [/ॅ[ँं]/g, 'ँ'],
    [/ॉ[ँं]/g, 'ाँ'],
    [/ॲ[ँं]/g, 'अँ'],
    [/ऑ[ँं]/g, 'आँ'],
    [/र्\u200d/g, 'ऱ्'],
];

// Nearly all text is clean, and every text that is drawn passes through here.
const MAY_BE_BUILT = /[\u200c\u200d\u093c\u0958-\u095fऍ]|[अआउए][ा-ौ]|[ँंा-्][ा-्]|[ँंॅॉॲऑ][ँं]|र्इ/;

/** Devanagari in one encoding, so that it shows, prints and matches alike whichever keyboard typed it. */
export const standardText = (text) =>
    MAY_BE_BUILT.test(text)
        ? BUILT_LETTERS.reduce((mended, [parts, letter]) => mended.replace(parts, letter), text.normalize('NFC'))
        : text;
