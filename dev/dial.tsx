import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { RADIUS, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { parseWholeNumber } from '@/lib/digits';
import { twoDigits } from '@/lib/time-text';

interface Range {
  least: number;
  most: number;
}

interface DialProps {
  label: string;
  text: string;
  range: Range;
  onChange(text: string): void;
  onSubmit(): void;
}

const KEY_STEPS: Record<string, number> = { ArrowUp: 1, ArrowDown: -1 };

export function readDial(text: string, { least, most }: Range): number | null {
  const value = parseWholeNumber(text);
  return value !== null && value >= least && value <= most ? value : null;
}

/** One number of the picker: typed, or stepped with its buttons or the arrow keys. */
export function Dial({ label, text, range, onChange, onSubmit }: DialProps): ReactElement {
  const palette = usePalette();
  const value = readDial(text, range);
  const { least, most } = range;

  function step(by: number | undefined): void {
    if (!by) return;
    const size = most - least + 1;
    onChange(twoDigits(least + (((value ?? least) - least + by + size) % size)));
  }

  const colors = {
    color: palette.ink,
    backgroundColor: palette.page,
    borderColor: value === null ? palette.danger : palette.outline,
  };
  return (
    <View style={styles.dial}>
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        onChangeText={onChange}
        onKeyPress={({ nativeEvent }) => step(KEY_STEPS[nativeEvent.key])}
        onSubmitEditing={onSubmit}
        style={[styles.input, colors]}
      />
      <AppText size="hint" tone={value === null ? 'danger' : 'muted'} centered>
        {value === null ? `${label} ${least}–${most}` : label}
      </AppText>
      <View style={styles.steppers}>
        {[-1, 1].map((by) => (
          <Tappable
            key={by}
            tabIndex={-1}
            aria-label={`${label} ${by > 0 ? '+' : '−'}1`}
            onPress={() => step(by)}
            style={[styles.stepper, { backgroundColor: palette.raised }]}
          >
            <Icon name={by > 0 ? 'add' : 'remove'} />
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: 104, gap: SPACE.sm },
  input: {
    height: 68,
    borderWidth: 1,
    borderRadius: RADIUS.badge,
    fontFamily: 'latin-bold',
    fontSize: 36,
    textAlign: 'center',
  },
  steppers: { flexDirection: 'row', gap: SPACE.sm },
  stepper: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
