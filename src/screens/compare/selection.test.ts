import { buildScan } from '@test/factories';

import { resolvePair } from './selection';

const SCANS = ['third', 'second', 'first'].map((id) => buildScan({ id }));

test.each([
    ['defaults to the baseline and the latest', 'first', {}, ['first', 'third']],
    ['uses the previous scan when the baseline is the latest', 'third', {}, ['second', 'third']],
    ['keeps a newer A and an older B', 'first', { A: 'third', B: 'second' }, ['third', 'second']],
    ['replaces deleted scans with the defaults', 'first', { A: 'x', B: 'y' }, ['first', 'third']],
    ['does not default B to the scan picked as A', 'first', { A: 'third' }, ['third', 'second']],
])('%s', (_, baselineScanId, selection, expectedIds) => {
    const pair = resolvePair(SCANS, baselineScanId, selection);

    expect([pair.A.id, pair.B.id]).toEqual(expectedIds);
});
