import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ReadyScan, SampleProfile } from '@/api/types';
import { useSession } from '@/session/context';

import { getSampleScansOptions, getSamplesOptions } from './options';
import { selectReadyScans } from './scan-list';

export function useSamples(): UseQueryResult<SampleProfile[]> {
    return useQuery(getSamplesOptions(useSession().publicHttp));
}

export function useSampleScans(sampleId: string): UseQueryResult<ReadyScan[]> {
    const options = getSampleScansOptions(useSession().publicHttp, sampleId);
    return useQuery({ ...options, select: selectReadyScans });
}
