import { LIMITS } from '#domain/values/limits.js';
import ApiError from '../ApiError.js';

const [START, END, SCAN, JFIF, ADOBE, COMMENT] = [0xd8, 0xd9, 0xda, 0xe0, 0xee, 0xfe];

// Of the application segments, only these two bare headers stay: they say how the colours are coded.
const HEADER_LENGTH = { [JFIF]: 16, [ADOBE]: 14 };

const isMetadata = (marker, length) =>
    marker === COMMENT || (marker >= 0xe0 && marker <= 0xef && HEADER_LENGTH[marker] !== length);

// Within a scan, 0xff is followed by a zero or by a restart marker.
function endOfScan(bytes, from) {
    let at = bytes.indexOf(0xff, from);
    while (at >= 0 && (bytes[at + 1] === 0 || (bytes[at + 1] & 0xf8) === 0xd0)) at = bytes.indexOf(0xff, at + 2);
    return at;
}

/** Drops Exif, XMP, comments, thumbnails and whatever follows the picture, and leaves its pixels as they are. */
function withoutMetadata(bytes) {
    if (bytes[0] !== 0xff || bytes[1] !== START) throw new ApiError('not_a_photo');
    const clean = Buffer.alloc(bytes.length);
    let size = bytes.copy(clean, 0, 0, 2);
    let at = 2;
    while (bytes[at] === 0xff) {
        while (bytes[at + 1] === 0xff) at++;
        const marker = bytes[at + 1];
        if (marker === END) return clean.subarray(0, size + bytes.copy(clean, size, at, at + 2));
        if (at + 4 > bytes.length) break;
        const length = bytes.readUInt16BE(at + 2);
        const end = marker === SCAN ? endOfScan(bytes, at + 2 + length) : at + 2 + length;
        if (end < 0) break;
        if (!isMetadata(marker, length)) size += bytes.copy(clean, size, at, end);
        at = end;
    }
    throw new ApiError('not_a_photo');
}

function refuseAsUnreadable() {
    throw new ApiError('not_a_photo');
}

/** The upload as it is stored: a whole JPEG within the limits, upright and without metadata. Else it is refused. */
export async function cleanJpeg(upload) {
    const clean = withoutMetadata(upload);
    // Loaded on first use, and with no cache, to keep the server small.
    const { default: sharp } = await import('sharp');
    sharp.cache(false);
    const open = (bytes) => sharp(bytes, { failOn: 'error', limitInputPixels: false });

    const { width, height, orientation = 1 } = await open(upload).metadata().catch(refuseAsUnreadable);
    if (Math.max(width, height) > LIMITS.photoPixels) throw new ApiError('photo_too_large');
    if (orientation === 1) {
        await open(clean).resize(64, 64, { fit: 'inside' }).raw().toBuffer().catch(refuseAsUnreadable);
        return clean;
    }
    return open(upload).autoOrient().jpeg({ quality: 90 }).toBuffer().catch(refuseAsUnreadable);
}
