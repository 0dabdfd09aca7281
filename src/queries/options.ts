import { skipToken, type QueryKey, type QueryOptions } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { shallow } from 'zustand/shallow';

import { getOptionalData } from '@/api/requests';
import type { SampleProfile, Scanner } from '@/api/types';
import type { Account } from '@/session/account';

import { queryKeys } from './keys';
import { fetchAllPages, fetchScanList } from './scan-download';
import type { ScanList } from './scan-list';

/** The key and fetch function of a query that has more than one caller. */
type QueryDefinition<Data> = { queryKey: QueryKey } & Pick<QueryOptions<Data>, 'queryFn'>;

export function getAccountScansOptions(account: Account | null): QueryDefinition<ScanList> {
    const queryKey = queryKeys.scans(account?.userId);
    if (!account) {
        return { queryKey, queryFn: skipToken };
    }
    return {
        queryKey,
        queryFn: async ({ client }) => {
            const getCachedList = (): ScanList | undefined => client.getQueryData(queryKey);
            const list = await fetchScanList(account.http, getCachedList);
            const cachedList = getCachedList();
            if (cachedList && !shallow(cachedList.revisions, list.revisions)) {
                // A scan that finished or was deleted elsewhere can have moved the baseline.
                void account.cache.invalidateQuery('user');
            }
            return list;
        },
    };
}

export function getSampleScansOptions(
    publicHttp: AxiosInstance,
    sampleId: string,
): QueryDefinition<ScanList> {
    return {
        queryKey: queryKeys.scans(sampleId),
        queryFn: async () => ({
            items: await fetchAllPages(publicHttp, `/samples/${sampleId}/scans`),
            revisions: {},
        }),
    };
}

export function getSamplesOptions(publicHttp: AxiosInstance): QueryDefinition<SampleProfile[]> {
    return {
        queryKey: queryKeys.samples(),
        queryFn: async () => (await publicHttp.get<SampleProfile[]>('/samples')).data,
    };
}

export function fetchScanner(http: AxiosInstance): Promise<Scanner | null> {
    return getOptionalData(http.get<Scanner>('/scanner'), 'scanner_not_paired');
}

export function getScannerOptions(account: Account | null): QueryDefinition<Scanner | null> {
    return {
        queryKey: queryKeys.scanner(account?.userId),
        queryFn: account ? () => fetchScanner(account.http) : skipToken,
    };
}
