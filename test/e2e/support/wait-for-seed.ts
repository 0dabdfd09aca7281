import { expect } from '@playwright/test';

import { API_URL } from './stack';

/** The seed loads the dev account first and lists each sample once its scans are stored. */
export default async function waitForSeed() {
    await expect(async () => {
        const response = await fetch(`${API_URL}/samples`);
        expect(await response.json()).toHaveLength(3);
    }).toPass({ timeout: 600_000, intervals: [1000] });
}
