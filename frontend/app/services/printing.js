import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { withFonts } from './paperFonts.js';
import { shareFile } from './sharing';

// In points. Android takes its margins from the page's @page rule, and iOS only from here.
const A4 = { width: 595, height: 842, margins: { top: 40, right: 42, bottom: 45, left: 42 } };

// The printing web view cannot read the app's files, so the font travels inside the page.
async function dataUrlOf(asset) {
    const { localUri } = await asset.downloadAsync();
    return `data:font/ttf;base64,${await new File(localUri).base64()}`;
}

/** `name` has no extension. The share sheet also prints. Resolves as `shareFile` does; on the web also to 'printed' or 'ready'. */
export async function sharePdf({ name, html }) {
    const { base64 } = await printToFileAsync({
        ...A4,
        html: await withFonts(html, dataUrlOf),
        textZoom: 100, // keeps the phone's large-text setting off the paper
        base64: true, // Expo Go on Android may not read the folder that the file is written to
    });
    return shareFile({ name: `${name}.pdf`, mimeType: 'application/pdf', content: base64, encoding: 'base64' });
}
