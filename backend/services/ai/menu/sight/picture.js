// A picture is `{ data, width, height }` in RGB. A box on it is `{ x, y, width, height, angle }`, placed by its centre.
import sharp from 'sharp';
import { clamp } from '../numbers.js';

const LONGEST_SIDE = 1600;
const MOST_PIXELS = 50e6;

async function pixelsOf(pipeline) {
    const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
}

const pipelineOf = ({ data, width, height }) => sharp(data, { raw: { width, height, channels: 3 } });

/** Small photos are enlarged too, since both recognisers read smooth letters better than blocky ones. */
export const openPicture = async (file) =>
    pixelsOf(
        sharp(file, { limitInputPixels: MOST_PIXELS })
            .autoOrient()
            .flatten({ background: 'white' })
            .toColourspace('srgb')
            .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside' }),
    );

export const resized = (picture, width, height) => pixelsOf(pipelineOf(picture).resize(width, height, { fit: 'fill' }));

export const blurred = (picture, radius) => pixelsOf(pipelineOf(picture).blur(Math.max(1, radius)));

export const turned = (picture, radians) =>
    pixelsOf(pipelineOf(picture).rotate((radians * 180) / Math.PI, { background: 'grey' }));

/** The part of a box between two shares of its length. */
export function partOf(box, from, to) {
    const shift = ((from + to) / 2 - 0.5) * box.width;
    const [x, y] = [box.x + shift * Math.cos(box.angle), box.y + shift * Math.sin(box.angle)];
    return { ...box, x, y, width: (to - from) * box.width };
}

/** What a box holds, as a level picture of the given height. */
export function cutOut(picture, box, height, width = Math.max(8, Math.round((box.width * height) / box.height))) {
    const data = new Uint8Array(width * height * 3);
    const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
    const source = picture.data;
    const stride = picture.width * 3;
    for (let row = 0, out = 0; row < height; row += 1) {
        const down = ((row + 0.5) / height - 0.5) * box.height;
        for (let column = 0; column < width; column += 1) {
            const along = ((column + 0.5) / width - 0.5) * box.width;
            const x = clamp(box.x + along * cos - down * sin - 0.5, 0, picture.width - 1.001);
            const y = clamp(box.y + along * sin + down * cos - 0.5, 0, picture.height - 1.001);
            const right = x % 1;
            const below = y % 1;
            for (let at = (y | 0) * stride + (x | 0) * 3, end = at + 3; at < end; at += 1) {
                const upper = source[at] * (1 - right) + source[at + 3] * right;
                const lower = source[at + stride] * (1 - right) + source[at + stride + 3] * right;
                data[out++] = upper * (1 - below) + lower * below;
            }
        }
    }
    return { data, width, height };
}

/** The touching groups of set cells in a grid, each as a list of cell indexes. */
export function blobsOf(mask, width) {
    const left = Uint8Array.from(mask);
    const blobs = [];
    for (let start = 0; start < left.length; start += 1) {
        if (!left[start]) continue;
        const blob = [];
        const take = (cell) => {
            if (!left[cell]) return;
            left[cell] = 0;
            blob.push(cell);
        };
        take(start);
        for (const cell of blob) {
            if (cell % width > 0) take(cell - 1);
            if (cell % width < width - 1) take(cell + 1);
            if (cell >= width) take(cell - width);
            if (cell + width < left.length) take(cell + width);
        }
        blobs.push(blob);
    }
    return blobs;
}
