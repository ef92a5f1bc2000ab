import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import { sharePdf } from './printing';
import { callPhone, shareText } from './sharing';

const mockDisk = new Map();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
    Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'font' }) }) },
}));
jest.mock('expo-file-system', () => ({
    Paths: { cache: 'cache' },
    File: function File(...parts) {
        const uri = parts.join('/');
        return {
            uri,
            create: () => mockDisk.set(uri, ''),
            write: (content) => mockDisk.set(uri, content),
            delete: () => mockDisk.delete(uri),
            bytes: async () => mockDisk.get(uri),
            base64: async () => 'TXVrdGE=',
        };
    },
}));

const PAPER = { name: 'कोटेशन A/B', html: '<html><head></head><body>श्री</body></html>' };

beforeEach(() => {
    mockDisk.clear();
    printToFileAsync.mockReset().mockImplementation(async () => {
        mockDisk.set('print/1.pdf', 'the PDF');
        return { uri: 'print/1.pdf' };
    });
});

test('a PDF is A4, carries its fonts and is shared under its own name', async () => {
    expect(await sharePdf(PAPER)).toBe('shared');
    const [{ html, width, height }] = printToFileAsync.mock.calls[0];
    expect([width, height]).toEqual([595, 842]);
    expect(html.match(/data:font\/ttf;base64,TXVrdGE=/g)).toHaveLength(2);
    expect(shareAsync).toHaveBeenCalledWith('cache/shared/कोटेशन A B.pdf', { mimeType: 'application/pdf' });
    expect([...mockDisk]).toEqual([['cache/shared/कोटेशन A B.pdf', 'the PDF']]);
});

test('text goes to the share sheet, and a number to the dialler', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    expect(await shareText('नमस्कार')).toBe('dismissed');
    expect(share).toHaveBeenCalledWith({ message: 'नमस्कार' });
    await callPhone('9100000001');
    expect(openURL).toHaveBeenCalledWith('tel:+919100000001');
});
