import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, type Tone } from '@/constants/tokens';

import { Icon, type Glyph } from './icon';
import { RowText } from './row';

const STATES = {
  good: { icon: 'checkmark-circle', tone: 'success' },
  bad: { icon: 'alert-circle', tone: 'danger' },
  open: { icon: 'alert-circle-outline', tone: 'accent' },
  busy: { icon: 'hourglass-outline', tone: 'accent' },
} satisfies Record<string, { icon: Glyph; tone: Tone }>;

export interface StatusLineProps {
  state: keyof typeof STATES;
  label: string;
  hint?: string;
}

/** A result or an inline error. Screen readers announce it when it changes. */
export function StatusLine({ state, ...text }: StatusLineProps): ReactElement {
  const { icon, tone } = STATES[state];
  return (
    <View role={state === 'bad' ? 'alert' : 'status'} aria-live="polite" style={styles.line}>
      <Icon name={icon} tone={tone} />
      <RowText size="hint" tone={tone} bold {...text} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
