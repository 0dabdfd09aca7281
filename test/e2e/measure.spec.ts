import { scaleLinear } from 'd3-scale';

import type { Scan, Site } from '@/api/types';

import { expect, logIn, openTab, pressButton, test } from './support/fixtures';

const PLY_HEADER_END = 'end_header\n';
const BYTES_PER_VERTEX = 12;
/** For the account's height of 168 cm: just above the hips, and just below the waist. */
const TRANSITION_HEIGHTS_M = [0.92, 1.02];

function getCircumferenceCm(scan: Scan, site: Site) {
    return scan.measurements.find((measurement) => measurement.site === site).valueCm;
}

/** Scales x and z of each vertex of a binary PLY file by the factor for its height. */
function scaleMeshHorizontally(plyFile: Buffer, getFactor: (heightM: number) => number) {
    const vertexCount = Number(/element vertex (\d+)/.exec(plyFile.toString('latin1'))[1]);
    const firstOffset = plyFile.indexOf(PLY_HEADER_END) + PLY_HEADER_END.length;
    for (let index = 0; index < vertexCount; index += 1) {
        const offset = firstOffset + index * BYTES_PER_VERTEX;
        const factor = getFactor(plyFile.readFloatLE(offset + 4));
        plyFile.writeFloatLE(plyFile.readFloatLE(offset) * factor, offset);
        plyFile.writeFloatLE(plyFile.readFloatLE(offset + 8) * factor, offset + 8);
    }
}

test('acceptance check 7: a female waist of 80 cm and hips of 100 cm read 0.80 and healthy', async ({
    page,
    account,
}) => {
    // The first scan measures a generated body, which is then scaled to the two circumferences.
    const meshFile = account.createMeshFile(68);
    const unscaledScan = await account.importScan('2026-01-05', 68, meshFile);
    const factors = [
        100 / getCircumferenceCm(unscaledScan, 'hips'),
        80 / getCircumferenceCm(unscaledScan, 'waist'),
    ];
    scaleMeshHorizontally(meshFile.buffer, scaleLinear(TRANSITION_HEIGHTS_M, factors).clamp(true));
    const scan = await account.importScan('2026-02-05', 68, meshFile);
    expect(getCircumferenceCm(scan, 'waist')).toBeCloseTo(80, 0);
    expect(getCircumferenceCm(scan, 'hips')).toBeCloseTo(100, 0);

    await logIn(page, account);
    await openTab(page, 'Measure');
    await pressButton(page, 'About Waist-to-hip');

    const sheet = page.getByRole('dialog', { name: 'Waist-to-hip ratio' });
    await expect(sheet).toBeInViewport();
    await expect(sheet).toContainText(/^Waist-to-hip ratio\s*0\.80\s*Healthy/);
});
