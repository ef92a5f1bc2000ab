// A stamp is a whole number of microseconds since 1970, which a double holds exactly until the year 2255.

export const stampAfter = (previous, now) => Math.max(previous + 1, Date.parse(now) * 1000);

export function stampToText(stamp) {
    const micros = stamp % 1000;
    return new Date((stamp - micros) / 1000).toISOString().replace('Z', `${String(micros).padStart(3, '0')}Z`);
}

export function stampFromText(timestamp) {
    const micros = /\.\d{3}(\d{1,3})/.exec(timestamp)?.[1] ?? '';
    return Date.parse(timestamp) * 1000 + Number(micros.padEnd(3, '0'));
}
