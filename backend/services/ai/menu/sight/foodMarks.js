// India's food marks: a green dot for veg, and a red or brown dot or triangle for non-veg, usually inside a square.
// A photo keeps little colour in a thin frame, so marks are found by their shape, and only then asked their colour.
import { mean } from '../numbers.js';
import { blobsOf, blurred, cutOut } from './picture.js';

const SIDE = 25;
const MIDDLE = (SIDE - 1) / 2;
const FAINTEST_INK = 10;
const PLAIN_CONTRAST = 25;
// From the middle outwards, but not to the lower corners, which a triangle reaches into.
const RAYS = [
    [0, -1],
    [0, 1],
    [-1, 0],
    [1, 0],
    [-1, -1],
    [1, -1],
];

const brightnessAt = (data, cell) => data[cell * 3] * 0.3 + data[cell * 3 + 1] * 0.59 + data[cell * 3 + 2] * 0.11;

function outlineOf(blob, width) {
    const [xs, ys] = [blob.map((cell) => cell % width), blob.map((cell) => Math.floor(cell / width))];
    const [left, right, top, bottom] = [xs, ys].flatMap((all) => [Math.min(...all), Math.max(...all) + 1]);
    const box = { x: (left + right) / 2, y: (top + bottom) / 2, width: right - left, height: bottom - top, angle: 0 };
    const edge = Math.max(2, box.width * 0.2);
    const shareAlong = (places, isAtEdge) =>
        new Set(places.filter((_, at) => isAtEdge(at))).size / new Set(places).size;
    const sides = [
        shareAlong(xs, (at) => ys[at] < top + edge),
        shareAlong(xs, (at) => ys[at] >= bottom - edge),
        shareAlong(ys, (at) => xs[at] < left + edge),
        shareAlong(ys, (at) => xs[at] >= right - edge),
    ];
    return {
        box,
        isSquare: Math.min(...sides) > 0.86,
        isRound: Math.abs(blob.length / (box.width * box.height) - Math.PI / 4) < 0.09,
    };
}

/** `{ veg, shape }`, where the shape is 'square' for a dot or triangle in a frame, or 'dot' for a solid round one. */
function markIn(picture, { box, isSquare, isRound }, towardsInk) {
    const { data } = cutOut(picture, box, SIDE, SIDE);
    const cellAt = (across, down) => (MIDDLE + down) * SIDE + MIDDLE + across;
    const rays = RAYS.map(([across, down]) =>
        Array.from(
            { length: MIDDLE + 1 },
            (_, step) => brightnessAt(data, cellAt(across * step, down * step)) * towardsInk,
        ),
    );
    const centre = mean(rays, (ray) => ray[1]);
    const hasGap = (ray) => centre - Math.min(...ray.slice(3, MIDDLE - 1)) > PLAIN_CONTRAST;
    const isSolid = (ray) => ray.slice(0, MIDDLE / 2).every((ink) => Math.abs(ink - centre) < PLAIN_CONTRAST);
    const shape = isSquare && rays.every(hasGap) ? 'square' : isRound && rays.every(isSolid) ? 'dot' : undefined;

    const [red, green, blue] = data.subarray(cellAt(0, 1) * 3);
    const isGreen = green - red > 20 && green - blue > 10;
    const isRed = red - green > 20 && green - blue < (red - green) * 1.3 && blue - green < (red - green) * 0.5;
    return shape && (isGreen || isRed) ? [{ ...box, veg: isGreen, shape }] : [];
}

/** The marks on an upright page, as boxes with `veg` and `shape`. Its lines are about `lineHeight` pixels high. */
export async function findFoodMarks(picture, lineHeight) {
    const around = await blurred(picture, lineHeight / 2);
    const isSized = ({ box: { width, height } }) =>
        Math.abs(Math.log(width / height)) < 0.2 && height > lineHeight * 0.25 && height < lineHeight * 1.3;
    // Ink is darker than what is around it, or on a dark card lighter.
    const found = [-1, 1].flatMap((towardsInk) => {
        const inkAt = (cell) => (brightnessAt(picture.data, cell) - brightnessAt(around.data, cell)) * towardsInk;
        const mask = new Uint8Array(picture.width * picture.height).map((_, cell) => inkAt(cell) > FAINTEST_INK);
        return blobsOf(mask, picture.width)
            .filter(({ length }) => length >= 20 && length < 2 * lineHeight ** 2)
            .map((blob) => outlineOf(blob, picture.width))
            .filter(isSized)
            .flatMap((outline) => markIn(picture, outline, towardsInk));
    });
    const isWithin = (mark, other) =>
        other.width > mark.width && Math.hypot(other.x - mark.x, other.y - mark.y) < mark.width;
    return found.filter((mark) => !found.some((other) => isWithin(mark, other)));
}

/** Paints a mark over with the ground beside it, or it would be read as a letter or a digit. */
export function paintOver({ data, width, height }, mark) {
    const [left, right] = [-1, 1].map((side) => Math.round(mark.x + side * (mark.width / 2 + 1)));
    const [top, bottom] = [-1, 1].map((side) => Math.round(mark.y + side * (mark.height / 2 + 1)));
    if (left < 1 || top < 1 || right >= width || bottom >= height) return;
    const corner = ((top - 1) * width + left - 1) * 3;
    const ground = data.subarray(corner, corner + 3);
    for (let row = top; row < bottom; row += 1) {
        for (let column = left; column < right; column += 1) data.set(ground, (row * width + column) * 3);
    }
}
