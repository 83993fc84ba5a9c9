import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { isWindowId } from '@/features/windows/prayer-window';
import { WindowEditorPage } from '@/features/windows/window-editor-page';

export default function WindowEditorRoute(): ReactElement {
  const { id } = useLocalSearchParams();
  return isWindowId(id) ? <WindowEditorPage key={id} id={id} /> : <Redirect href="/prayers" />;
}
