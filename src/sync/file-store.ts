import type { ListedScan, ScanFileName } from '@/api/types';
import type { CachedFile, FileCache } from '@/services/files';

const MAXIMUM_CACHE_BYTES = 200_000_000;
/** Eviction frees more than the excess, so that the next download does not list the cache again. */
const EVICTION_TARGET_BYTES = 150_000_000;

type Bytes = Uint8Array<ArrayBuffer>;

/** Downloaded files, limited in size by evicting the least recently used. */
export class FileStore {
    private readonly pendingLoads = new Map<string, Promise<string>>();
    private readonly pendingWrites = new Set<Promise<string>>();
    /** The last access of each file since launch. Other files use their modifiedAtMs. */
    private readonly usedAtMs = new Map<string, number>();
    /** Starts above any limit, so that the first write measures the cache. */
    private totalBytes = Infinity;
    private isEvicting = false;

    constructor(private readonly fileCache: FileCache) {}

    /** Resolves with the file's URI, after a download if it is absent or was evicted. */
    loadScanFile(
        scan: ListedScan,
        fileName: ScanFileName,
        downloadFile: () => Promise<Bytes>,
    ): Promise<string> {
        const name = getCacheName(scan, fileName);
        this.usedAtMs.set(name, Date.now());
        const load =
            this.pendingLoads.get(name) ??
            this.loadFile(name, downloadFile).finally(() => this.pendingLoads.delete(name));
        this.pendingLoads.set(name, load);
        return load;
    }

    async writeFile(name: string, bytes: Bytes): Promise<string> {
        const write = this.fileCache.writeFile(name, bytes);
        this.pendingWrites.add(write);
        const uri = await write.finally(() => this.pendingWrites.delete(write));
        this.totalBytes += bytes.length;
        if (this.totalBytes > MAXIMUM_CACHE_BYTES && !this.isEvicting) {
            this.isEvicting = true;
            await this.evictFiles().finally(() => {
                this.isEvicting = false;
            });
        }
        return uri;
    }

    /** Waits for the scans' downloads in progress, which would otherwise leave a file behind. */
    async deleteScanFiles(scanIds: string[]): Promise<void> {
        const isScanFile = (name: string): boolean =>
            scanIds.some((scanId) => name.startsWith(`${scanId}_`));
        const scanLoads = [...this.pendingLoads].filter(([name]) => isScanFile(name));
        await Promise.allSettled(scanLoads.map(([, load]) => load));
        const files = await this.fileCache.listFiles();
        const scanFiles = files.filter(({ name }) => isScanFile(name));
        await Promise.all(scanFiles.map(({ name }) => this.fileCache.deleteFile(name)));
    }

    /** Waits for writes in progress, which would otherwise leave a file behind. */
    async deleteAllFiles(): Promise<void> {
        await Promise.allSettled([...this.pendingWrites]);
        await this.fileCache.deleteAllFiles();
        this.usedAtMs.clear();
        this.totalBytes = 0;
    }

    private async loadFile(name: string, downloadFile: () => Promise<Bytes>): Promise<string> {
        const cachedUri = await this.fileCache.getFileUri(name);
        return cachedUri ?? this.writeFile(name, await downloadFile());
    }

    private async evictFiles(): Promise<void> {
        const files = await this.fileCache.listFiles();
        this.totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
        if (this.totalBytes <= MAXIMUM_CACHE_BYTES) {
            return;
        }
        files.sort((first, second) => this.getUsedAtMs(first) - this.getUsedAtMs(second));
        for (const file of files) {
            if (this.totalBytes <= EVICTION_TARGET_BYTES) {
                return;
            }
            await this.fileCache.deleteFile(file.name);
            this.totalBytes -= file.sizeBytes;
        }
    }

    private getUsedAtMs(file: CachedFile): number {
        return this.usedAtMs.get(file.name) ?? file.modifiedAtMs;
    }
}

/** A recomputation can change a scan's files, so the name includes metricsVersion. */
export function getCacheName(scan: ListedScan, fileName: ScanFileName): string {
    return `${scan.id}_${scan.metricsVersion}_${fileName}`;
}
