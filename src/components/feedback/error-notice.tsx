import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/errors';

import { Notice } from './notice';

/** Shows a failed request's error in the user's words, and nothing while error is null. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
    return error ? <Notice severity="error" message={getErrorMessage(error)} /> : null;
}
