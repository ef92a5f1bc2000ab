// Draws menus as JPEG photos, in the app's own font so that no system font is needed.
import { createRequire } from 'node:module';
import sharp from 'sharp';

const { resolve } = createRequire(new URL('../../frontend/', import.meta.url));
const REGULAR = { font: 'Mukta', fontfile: resolve('@expo-google-fonts/mukta/400Regular/Mukta_400Regular.ttf') };
const BOLD = { font: 'Mukta Bold', fontfile: resolve('@expo-google-fonts/mukta/700Bold/Mukta_700Bold.ttf') };

const WIDTH = 1200;
const MARGIN = 70;
const ROW = 56;
const COLOURS = {
    light: { paper: '#fdf6e7', ink: '#2b1d12', accent: '#a3161b' },
    dark: { paper: '#1d1d1f', ink: '#f4f1ea', accent: '#f5c542' },
};

export const ENGLISH_MENU = {
    title: 'Sahyadri Caterers',
    footer: 'Station Road, Satara. Phone 98220 12345',
    sections: [
        {
            heading: 'Starters',
            dishes: [
                ['Kothimbir Vadi', 60],
                ['Paneer Tikka', 140],
                ['Chicken Lollipop', 180],
            ],
        },
        {
            heading: 'Main Course',
            dishes: [
                ['Bharli Vangi', 110],
                ['Masale Bhat', 90],
                ['Mutton Sukka', 260],
            ],
        },
        {
            heading: 'Sweets',
            dishes: [
                ['Puran Poli', 45],
                ['Gulab Jamun', 35],
            ],
        },
    ],
};

export const MARATHI_MENU = {
    title: 'सह्याद्री केटरर्स',
    footer: 'स्टेशन रोड, सातारा. मो. ९८२२०१२३४५',
    sections: [
        {
            heading: 'भाज्या',
            dishes: [
                ['भरली वांगी', '११०'],
                ['मटकी उसळ', '८५'],
                ['चिकन रस्सा', '२४०'],
            ],
        },
        {
            heading: 'गोड पदार्थ',
            dishes: [
                ['पुरणपोळी', '४५'],
                ['श्रीखंड', '६०'],
                ['गाजर हलवा', '७५'],
            ],
        },
    ],
};

async function lettering(words, { font, fontfile }, size, colour) {
    const safe = String(words).replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    const text = { text: `<span color="${colour}">${safe}</span>`, font: `${font} ${size}`, fontfile, rgba: true };
    const { data, info } = await sharp({ text }).png().toBuffer({ resolveWithObject: true });
    return { input: data, width: info.width, height: info.height };
}

function foodMark(veg) {
    const inside = veg ? '<circle cx="12" cy="12" r="6"/>' : '<path d="M12 5 19 18H5Z"/>';
    const colour = veg ? '#118a2e' : '#8a3a14';
    const frame = `<rect x="1" y="1" width="22" height="22" fill="none" stroke="${colour}" stroke-width="2"/>`;
    return Buffer.from(`<svg width="24" height="24" fill="${colour}">${frame}${inside}</svg>`);
}

/**
 * A JPEG of `{ title?, footer?, sections: [{ heading?, dishes: [[name, price?, veg?]] }] }`, whose sections are dealt into
 * `columns`. `turn` is in degrees, clockwise.
 */
export async function menuPicture({ title, footer, sections }, { columns = 1, turn = 0, dark = false } = {}) {
    const { paper, ink, accent } = COLOURS[dark ? 'dark' : 'light'];
    const layers = [];
    // `anchor` is the share of the text that lies left of `x`.
    async function write(words, x, y, { face = REGULAR, size = 32, colour = ink, anchor = 0 } = {}) {
        if (words === undefined) return;
        const { input, width, height } = await lettering(words, face, size, colour);
        layers.push({ input, left: Math.round(x - width * anchor), top: Math.round(y - height / 2) });
    }

    await write(title, WIDTH / 2, 90, { face: BOLD, size: 60, colour: accent, anchor: 0.5 });
    const columnWidth = (WIDTH - MARGIN) / columns;
    const bottoms = new Array(columns).fill(150);
    for (const [at, { heading, dishes }] of sections.entries()) {
        const column = at % columns;
        const left = MARGIN + column * columnWidth;
        await write(heading, left, (bottoms[column] += ROW * 1.5), { face: BOLD, size: 40, colour: accent });
        for (const [name, price, veg] of dishes) {
            await write(name, left, (bottoms[column] += ROW));
            if (veg !== undefined) layers.push({ input: foodMark(veg), left: left - 40, top: bottoms[column] - 14 });
            await write(price, left + columnWidth - MARGIN, bottoms[column], { anchor: 1 });
        }
    }
    const height = Math.max(...bottoms) + ROW * 3;
    await write(footer, WIDTH / 2, height - ROW, { size: 26, anchor: 0.5 });

    const page = sharp({ create: { width: WIDTH, height, channels: 3, background: paper } }).composite(layers);
    return sharp(await page.png().toBuffer())
        .rotate(turn, { background: '#6b5744' })
        .jpeg()
        .toBuffer();
}

/** A JPEG of a bare wall. */
export function wallPicture() {
    const noise = { type: 'gaussian', mean: 190, sigma: 8 };
    return sharp({ create: { width: WIDTH, height: 900, channels: 3, background: 'grey', noise } })
        .jpeg()
        .toBuffer();
}
