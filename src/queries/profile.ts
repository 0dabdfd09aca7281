import {
    skipToken,
    useMutation,
    useQuery,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Units, User, UserPatch } from '@/api/types';
import { useAccount, useSession, useSessionState } from '@/session/context';

import { queryKeys } from './keys';
import { getAccountScansOptions } from './options';
import { hasRecomputingScan } from './scan-list';

/** The person whose scans are shown: the account's user or a sample. */
type Profile = Pick<User, 'sex' | 'heightCm' | 'baselineScanId'>;

type ProfilePatch = Pick<UserPatch, 'name' | 'sex' | 'birthDate' | 'heightCm'>;

export function useUser(): UseQueryResult<User> {
    const account = useAccount();
    return useQuery({
        queryKey: queryKeys.user(account?.userId),
        queryFn: account ? async () => (await account.http.get<User>('/me')).data : skipToken,
    });
}

export function useProfile(): Profile | undefined {
    const sample = useSessionState((state) => state.sample);
    const { data: user } = useUser();
    return sample ?? user;
}

export function useUnits(): Units {
    const { preferences, services } = useSession();
    const localUnits = useStore(preferences, (state) => state.units);
    return useUser().data?.units ?? localUnits ?? services.device.getRegion().units;
}

export function useSetUnits(): UseMutationResult<void, Error, Units> {
    const { preferences } = useSession();
    const account = useAccount();
    return useMutation({
        mutationFn: async (units) => {
            if (account) {
                await account.cache.patchUser({ units });
            } else {
                preferences.setState({ units });
            }
        },
    });
}

export function useUpdateProfile(): UseMutationResult<User, Error, ProfilePatch> {
    const session = useSession();
    return useMutation({
        mutationFn: async (patch) => {
            const { cache } = session.getAccount();
            const user = await cache.patchUser(patch);
            // A correction of sex, birthDate or heightCm recomputes the scans.
            await cache.invalidateQuery('scans');
            return user;
        },
    });
}

export function useIsRecomputing(): boolean {
    const options = getAccountScansOptions(useAccount());
    return useQuery({ ...options, select: hasRecomputingScan }).data ?? false;
}
