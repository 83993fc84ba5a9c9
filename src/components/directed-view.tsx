import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useLanguage, useLanguageCode } from '@/hooks/use-language';

/** Lays out its children in the language's direction at once. `I18nManager` would need a restart. */
export function DirectedView({ style, ...rest }: ViewProps): ReactElement {
  const { direction } = useLanguage();
  const locale = { dir: direction, lang: useLanguageCode() };
  return <View {...locale} style={[{ direction, flex: 1 }, style]} {...rest} />;
}
