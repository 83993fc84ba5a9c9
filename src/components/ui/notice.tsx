import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Chevron, Icon, type Glyph } from './icon';
import { ROW, RowText } from './row';
import { Tappable } from './tappable';

interface NoticeProps {
  title: string;
  hint?: string;
  icon?: Glyph;
  /** Something does not work until the user acts. */
  urgent?: boolean;
  onPress?(): void;
}

export function Notice({ title, hint, icon, urgent, onPress }: NoticeProps): ReactElement {
  const palette = usePalette();
  const tone = urgent ? 'danger' : 'accent';
  const style = [
    ROW,
    { borderRadius: RADIUS.group, backgroundColor: palette[urgent ? 'alertCard' : 'card'] },
  ];
  const content = (
    <>
      <Icon
        name={icon ?? (urgent ? 'warning-outline' : 'information-circle-outline')}
        tone={tone}
      />
      <RowText label={title} hint={hint} size="hint" tone={tone} bold />
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tappable onPress={onPress} style={style}>
      {content}
      <Chevron />
    </Tappable>
  );
}
