import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileCache, fileExchange } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image', () => ({
    Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

function writeText(name: string, text: string) {
    return fileCache.writeFile(name, new TextEncoder().encode(text));
}

function createPickedFile() {
    const file = new File(Paths.cache, 'DocumentPicker', 'copy.obj');
    file.create({ intermediates: true });
    file.write('v 0 0 0');
    return file;
}

afterEach(() => fileCache.deleteAllFiles());

test('a second write replaces the file', async () => {
    await writeText('contours.json', 'first');
    await writeText('contours.json', 'second');

    expect(await fileCache.readText('contours.json')).toBe('second');
});

test('lists a written file with its size', async () => {
    await writeText('model.glb', 'glTF');

    expect(await fileCache.listFiles()).toMatchObject([{ name: 'model.glb', sizeBytes: 4 }]);
});

test('a deleted file has no URI', async () => {
    await writeText('model.glb', 'glTF');

    await fileCache.deleteFile('model.glb');

    expect(await fileCache.getFileUri('model.glb')).toBeNull();
});

test('deleting a file that the system has evicted succeeds', async () => {
    await expect(fileCache.deleteFile('model.glb')).resolves.toBeUndefined();
});

test('deleteAllFiles removes cached, exported and picked files', async () => {
    await fileExchange.shareCsvFile(await writeText('export', 'date'), 'scans.csv');
    createPickedFile();

    await fileCache.deleteAllFiles();

    expect(Paths.cache.list()).toEqual([]);
});

test('deletePickedFiles removes a picked file and keeps cached files', async () => {
    await writeText('model.glb', 'glTF');
    createPickedFile();

    await fileExchange.deletePickedFiles();

    expect(Paths.cache.list().map(({ name }) => name)).toEqual(['files', 'temporary']);
});

test('shares a CSV file under the given name', async () => {
    await fileExchange.shareCsvFile(await writeText('export', 'date'), 'scans.csv');

    expect(shareAsync).toHaveBeenLastCalledWith(
        expect.stringMatching(/\/scans\.csv$/),
        expect.objectContaining({ mimeType: 'text/csv' }),
    );
});

test('a picked file has its original name and the size of its copy', async () => {
    const { uri } = createPickedFile();
    jest.mocked(getDocumentAsync).mockResolvedValue({
        canceled: false,
        assets: [{ uri, name: 'gym.obj' }],
    });

    expect(await fileExchange.pickFile()).toEqual({ uri, name: 'gym.obj', sizeBytes: 7 });
});

test('a cancelled picker gives no file', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await fileExchange.pickFile()).toBeNull();
});
