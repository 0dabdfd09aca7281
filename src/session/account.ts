import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import type { AccountClient } from '@/api/account-client';
import { AccountCache } from '@/queries/account-cache';
import type { AccountContext } from '@/sync/account-context';
import { EditQueue } from '@/sync/edit-queue';
import { HealthSync } from '@/sync/health-sync';
import { ImportUploader } from '@/sync/import-uploader';

interface AccountDependencies extends Pick<
    AccountContext,
    'services' | 'connectivity' | 'records'
> {
    queryClient: QueryClient;
}

/** The requests and background work of one signed-in account. Nothing of it runs after close. */
export class Account {
    readonly http: AxiosInstance;
    readonly cache: AccountCache;
    readonly editQueue: EditQueue;
    readonly healthSync: HealthSync;
    readonly importUploader: ImportUploader;
    readonly recordPrefix: string;

    constructor(
        readonly userId: string,
        readonly client: AccountClient,
        { services, connectivity, records, queryClient }: AccountDependencies,
    ) {
        this.http = client.http;
        this.cache = new AccountCache(queryClient, this.http, userId);
        this.recordPrefix = `account/${userId}/`;
        const { http, cache, recordPrefix } = this;
        const context = { services, connectivity, records, http, cache, recordPrefix };
        this.editQueue = new EditQueue(context);
        this.healthSync = new HealthSync(context, userId);
        this.importUploader = new ImportUploader(context);
    }

    async close(): Promise<void> {
        this.editQueue.close();
        this.healthSync.close();
        this.importUploader.close();
        await this.client.close();
    }
}
