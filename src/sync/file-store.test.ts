import { buildScan } from '@test/factories';
import { FakeFileCache } from '@test/fakes/files';

import { FileStore } from './file-store';

const SCAN = buildScan({ id: 'scan', metricsVersion: 1 });

function createFileStore() {
    const fileCache = new FakeFileCache();
    const fileStore = new FileStore(fileCache);
    const downloadFile = jest.fn(async () => new Uint8Array(10));
    const loadModel = (scan = SCAN) => fileStore.loadScanFile(scan, 'model.glb', downloadFile);
    return { fileCache, fileStore, downloadFile, loadModel };
}

test('concurrent and later loads share one download', async () => {
    const { downloadFile, loadModel } = createFileStore();

    await Promise.all([loadModel(), loadModel()]);
    await loadModel();

    expect(downloadFile).toHaveBeenCalledTimes(1);
});

test('a file that the system evicted is downloaded again', async () => {
    const { fileCache, loadModel } = createFileStore();
    await loadModel();
    fileCache.files.clear();

    await loadModel();

    expect([...fileCache.files.keys()]).toEqual(['scan_1_model.glb']);
});

test('a new metricsVersion is downloaded again', async () => {
    const { downloadFile, loadModel } = createFileStore();
    await loadModel();

    await loadModel({ ...SCAN, metricsVersion: 2 });

    expect(downloadFile).toHaveBeenCalledTimes(2);
});

test('a failed download can be repeated', async () => {
    const { downloadFile, loadModel } = createFileStore();
    downloadFile.mockRejectedValueOnce(new Error('timeout'));
    await expect(loadModel()).rejects.toThrow('timeout');

    await expect(loadModel()).resolves.toBe('file:///cache/scan_1_model.glb');
});

test('above 200 MB, the least recently used files are evicted', async () => {
    const { fileCache, loadModel } = createFileStore();
    ['baseline', 'older', 'newer'].forEach((id, modifiedAtMs) =>
        fileCache.files.set(`${id}_1_model.glb`, { bytes: { length: 70_000_000 }, modifiedAtMs }),
    );
    await loadModel({ ...SCAN, id: 'baseline' });

    await loadModel();

    expect([...fileCache.files.keys()]).toEqual([
        'baseline_1_model.glb',
        'newer_1_model.glb',
        'scan_1_model.glb',
    ]);
});

test('deleting a scan’s files keeps those of other scans', async () => {
    const { fileCache, fileStore, loadModel } = createFileStore();
    await loadModel();
    await loadModel({ ...SCAN, id: 'scan-2' });

    await fileStore.deleteScanFiles(['scan']);

    expect([...fileCache.files.keys()]).toEqual(['scan-2_1_model.glb']);
});

test('deleting a scan’s files includes one that is being downloaded', async () => {
    const { fileCache, fileStore, loadModel } = createFileStore();

    await Promise.all([loadModel(), fileStore.deleteScanFiles(['scan'])]);

    expect(fileCache.files.size).toBe(0);
});
