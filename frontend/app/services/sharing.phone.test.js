import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';
import { sharePdf } from './printing';
import { callPhone, openChat, shareText } from './sharing';

const mockDisk = new Map();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
    Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'cache/font' }) }) },
}));
// As in Expo Go on Android, only the project's own folders can be opened.
jest.mock('expo-file-system', () => ({
    Paths: { cache: 'cache' },
    File: function File(...parts) {
        const uri = parts.join('/');
        if (!uri.startsWith('cache/')) throw new Error(`Missing permission for ${uri}`);
        return {
            uri,
            create: () => mockDisk.set(uri, ''),
            write: (content, { encoding }) => mockDisk.set(uri, Buffer.from(content, encoding).toString()),
            base64: async () => 'TXVrdGE=',
        };
    },
}));

const PAPER = { name: 'कोटेशन A/B', html: '<html><head></head><body>श्री</body></html>' };

test('a PDF is A4, carries its fonts and is shared under its own name', async () => {
    printToFileAsync.mockImplementation(async ({ base64 }) => ({
        uri: 'host/Print/1.pdf',
        base64: base64 ? Buffer.from('the PDF').toString('base64') : undefined,
    }));
    expect(await sharePdf(PAPER)).toBe('shared');
    const [{ html, width, height }] = printToFileAsync.mock.calls[0];
    expect([width, height]).toEqual([595, 842]);
    expect(html.match(/data:font\/ttf;base64,TXVrdGE=/g)).toHaveLength(2);
    expect(shareAsync).toHaveBeenCalledWith('cache/shared/कोटेशन A B.pdf', { mimeType: 'application/pdf' });
    expect([...mockDisk]).toEqual([['cache/shared/कोटेशन A B.pdf', 'the PDF']]);
});

test('sharing text ends even if the sheet never answers, and fails if the sheet does', async () => {
    const share = jest.spyOn(Share, 'share').mockRejectedValueOnce(new Error('No sheet'));
    await expect(shareText('नमस्कार')).rejects.toThrow('No sheet');
    share.mockReturnValueOnce(new Promise(() => {}));
    expect(await shareText('नमस्कार')).toBe('shared');
    expect(share).toHaveBeenLastCalledWith({ message: 'नमस्कार' });
});

test("the dialler, WhatsApp and SMS open at the customer's number, with the text whole", async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await callPhone('9100000001');
    await openChat('whatsapp', '9100000001', 'A&B #2\n50%');
    await openChat('sms', '9100000001', 'A&B #2\n50%');
    expect(openURL.mock.calls.map(([link]) => link)).toEqual([
        'tel:+919100000001',
        'whatsapp://send?phone=919100000001&text=A%26B%20%232%0A50%25',
        `sms:+919100000001${{ ios: '&', android: '?' }[Platform.OS]}body=A%26B%20%232%0A50%25`,
    ]);
});
