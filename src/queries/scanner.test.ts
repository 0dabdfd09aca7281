import { buildScanner } from '@test/factories';
import { renderSessionHook } from '@test/render-session';

import { usePairScanner } from './scanner';

const REQUEST = { claimToken: 'claim-token', bleId: 'ble-1' };
const CLAIM_REFUSAL = { status: 422, code: 'invalid_claim_token' };

test('pairing again after a lost response succeeds, although the claim token is used', async () => {
    const { result, api, runAction } = await renderSessionHook(usePairScanner);
    api.loseNextResponse('PUT /scanner');
    await runAction(() => result.current.mutate(REQUEST));
    api.failRequests('PUT /scanner', CLAIM_REFUSAL);

    await runAction(() => result.current.mutate(REQUEST));

    expect(result.current.data).toMatchObject({ bleId: 'ble-1' });
});

test('a refused claim token fails while another scanner is paired', async () => {
    const scanner = buildScanner({ bleId: 'ble-2' });
    const { result, api, runAction } = await renderSessionHook(usePairScanner, { scanner });
    api.failRequests('PUT /scanner', CLAIM_REFUSAL);

    await runAction(() => result.current.mutate(REQUEST));

    expect(result.current.error.code).toBe('invalid_claim_token');
});
