// Pages as the sight stage would give them, for testing the layout without reading a picture.
const LETTER = 12;
const LOOKS = {
    '#': { size: 26, stroke: 4, colour: [170, 20, 20] },
    '~': { size: 15, stroke: 1.5, colour: [70, 70, 70] },
    plain: { size: 20, stroke: 2.5, colour: [20, 20, 20] },
};

const pieceOf = (text, left, y, look) => ({
    text,
    confidence: 0.99,
    left,
    right: left + text.length * LETTER,
    y,
    ground: [250, 250, 250],
    ...LOOKS[look || 'plain'],
});

/** A page from a sketch, where two spaces part the pieces, # starts a heading and ~ starts small print. */
export const sketched = (sketch) => ({
    pieces: sketch
        .split('\n')
        .flatMap((row, at) =>
            [...row.matchAll(/([#~]?)(\S+(?: \S+)*)/g)].map(({ 1: look, 2: text, index }) =>
                pieceOf(text, index * LETTER, at * 40, look),
            ),
        ),
    marks: [],
});

/** Pieces one under another. An empty text leaves its row bare. */
export const column = (texts, left, { top = 200, pitch = 40 } = {}) =>
    texts.flatMap((text, at) => (text ? pieceOf(text, left, top + at * pitch) : []));

export const label = ({ name_en, name_mr, price_per_plate }) =>
    [name_en, name_mr, price_per_plate].filter(Boolean).join(' = ');

export const dishesIn = (categories) => categories.flatMap(({ items }) => items.map(label));
