import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { TEXT_SIZES, type Tone } from '@/constants/tokens';
import { LEAST_LINE_HEIGHT } from '@/constants/typefaces';
import { useLanguage } from '@/hooks/use-language';
import { usePalette } from '@/hooks/use-palette';
import type { Script } from '@/lib/languages';

export interface AppTextProps extends TextProps {
  size?: keyof typeof TEXT_SIZES;
  tone?: Tone;
  bold?: boolean;
  centered?: boolean;
  /** For words that are not in the chosen language. */
  script?: Script;
}

export function AppText({
  size = 'body',
  tone = 'ink',
  bold,
  centered,
  script,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const language = useLanguage();
  const shownScript = script ?? language.script;
  const { fontSize, lineHeight } = TEXT_SIZES[size];
  const look: TextStyle = {
    color: palette[tone],
    fontFamily: `${shownScript}-${bold ? 'bold' : 'regular'}`,
    fontSize,
    lineHeight: Math.max(lineHeight, Math.round(fontSize * LEAST_LINE_HEIGHT[shownScript])),
    // Unset means the start. On Android, left and right would be mirrored a second time.
    textAlign: centered ? 'center' : undefined,
    writingDirection: language.direction,
  };
  // Large type is legible already, and at twice its size one word would not fit a line.
  const mostScaling = fontSize > TEXT_SIZES.body.fontSize ? 1.4 : undefined;
  return <Text maxFontSizeMultiplier={mostScaling} style={[look, style]} {...rest} />;
}
