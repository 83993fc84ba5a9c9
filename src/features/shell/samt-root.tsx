import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { SamtProvider, type SamtProps } from './samt-provider';

const routes = require.context('../../app');

/** The whole app. Entry points differ only in what they hand it. */
export function SamtRoot(props: SamtProps): ReactElement {
  return (
    <SamtProvider {...props}>
      <ExpoRoot context={routes} />
    </SamtProvider>
  );
}
