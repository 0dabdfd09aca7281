import type { AxiosInstance } from 'axios';

import type { AccountCache } from '@/queries/account-cache';
import type { Services } from '@/services/services';
import type { RecordStore } from '@/stores/record-store';

import type { Connectivity } from './connectivity';

/** The dependencies of an account's background work. */
export interface AccountContext {
    services: Services;
    http: AxiosInstance;
    cache: AccountCache;
    connectivity: Connectivity;
    records: RecordStore;
    /** Records under this prefix outlast an expired session, and are erased by a log-out. */
    recordPrefix: string;
}
