import type { ReactNode } from 'react';

import type { User } from '@/api/types';
import { QueryBoundary } from '@/components/feedback/query-boundary';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { useUser } from '@/queries/profile';

const skeleton = (
    <Skeleton>
        <SkeletonBlock height={220} />
    </Skeleton>
);

export function UserBoundary({ children }: { children(user: User): ReactNode }): ReactNode {
    return (
        <QueryBoundary query={useUser()} skeleton={skeleton}>
            {children}
        </QueryBoundary>
    );
}
