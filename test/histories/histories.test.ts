import { assert, asyncProperty } from 'fast-check';

import { arbitraryHistory } from './arbitrary-history';
import { playHistory } from './play-history';

test('no random history violates an invariant', async () => {
  const property = asyncProperty(arbitraryHistory, async (history) => {
    await expect(playHistory(history)).resolves.toBeGreaterThan(0);
  });
  await assert(property, { seed: 1448, numRuns: 300 });
});
