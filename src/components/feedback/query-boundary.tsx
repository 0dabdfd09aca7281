import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './error-state';

interface QueryBoundaryProps<Data> {
    query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'refetch'>;
    skeleton: ReactNode;
    children(data: Data): ReactNode;
}

/** Renders the query's data, even after a failed refetch; otherwise its error or skeleton. */
export function QueryBoundary<Data>({
    query,
    skeleton,
    children,
}: QueryBoundaryProps<Data>): ReactNode {
    if (query.data !== undefined) {
        return children(query.data);
    }
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
