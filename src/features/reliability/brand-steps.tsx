import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile } from '@/components/ui/icon';
import { ROW, RowText } from '@/components/ui/row';
import { Tappable } from '@/components/ui/tappable';

import { STEP_KINDS, type BrandGuide } from './brands';

const ICONS = {
  autostart: 'power-outline',
  battery: 'battery-charging-outline',
  recents: 'lock-closed-outline',
} as const;

export function BrandSteps({ guide }: { guide: BrandGuide }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      {STEP_KINDS.map((kind) => {
        const step = guide.steps[kind];
        if (!step) return null;
        return (
          <View key={kind} style={[ROW, styles.step]}>
            <IconTile name={ICONS[kind]} />
            <RowText label={t(`guide.step.${kind}`)} hint={t(step)} bold />
          </View>
        );
      })}
    </View>
  );
}

export function FoldedBrandSteps({ guide }: { guide: BrandGuide }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const names = guide.names.join(', ');
  return (
    <View>
      <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={ROW}>
        {names ? (
          <RowText label={names} script="latin" />
        ) : (
          <RowText label={t('guide.generalSteps')} />
        )}
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" size={18} />
      </Tappable>
      {isOpen && <BrandSteps guide={guide} />}
    </View>
  );
}

const styles = StyleSheet.create({ step: { alignItems: 'flex-start' } });
