import { File } from 'expo-file-system';

/** Resolves to the chosen file, which has `size` and `text()`, or to null. Chat apps give a file any type at all. */
export async function pickFile() {
    const { canceled, result } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return canceled ? null : result;
}
