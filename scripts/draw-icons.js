// Renders the app's icons from frontend/app/assets/thali.svg. Run `npm run icons` after changing the drawing.
import path from 'node:path';
import sharp from 'sharp';
import { FRONTEND } from './lib/run.js';

const ASSETS = path.join(FRONTEND, 'app', 'assets');
const SAFFRON = '#d9600b';
const CLEAR = '#00000000';

// `share` is the thali's width as a part of the picture's. Android may mask all but the middle 61% of its icon.
const PICTURES = {
    'icon.png': { size: 1024, share: 0.82, background: SAFFRON },
    'adaptive-icon.png': { size: 1024, share: 0.58, background: CLEAR },
    'splash.png': { size: 768, share: 1, background: CLEAR },
    'logo.png': { size: 384, share: 1, background: CLEAR },
    'favicon.png': { size: 96, share: 1, background: CLEAR },
    '../../public/icon-192.png': { size: 192, share: 0.82, background: SAFFRON },
    '../../public/icon-512.png': { size: 512, share: 0.82, background: SAFFRON },
    '../../public/icon-maskable.png': { size: 512, share: 0.7, background: SAFFRON },
};

for (const [name, { size, share, background }] of Object.entries(PICTURES)) {
    const thali = await sharp(path.join(ASSETS, 'thali.svg'))
        .resize(Math.round(size * share))
        .toBuffer();
    await sharp({ create: { width: size, height: size, channels: background === CLEAR ? 4 : 3, background } })
        .composite([{ input: thali }])
        .png({ palette: true, effort: 10 })
        .toFile(path.join(ASSETS, name));
}
