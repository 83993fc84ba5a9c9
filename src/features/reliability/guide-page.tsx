import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Page } from '@/components/page';
import { Button } from '@/components/ui/button';
import { Group, GROUP_BLOCK } from '@/components/ui/group';
import { Notice } from '@/components/ui/notice';
import { StatusLine } from '@/components/ui/status-line';
import { showingFailure } from '@/features/state/feedback';
import { useSamt, useSamtState } from '@/features/state/samt-context';

import { BrandSteps, FoldedBrandSteps } from './brand-steps';
import { BRAND_GUIDES, findBrandGuide } from './brands';
import { CheckCard } from './check-card';

export function GuidePage(): ReactElement {
  const { t } = useTranslation();
  const own = findBrandGuide(useSamt().services.silencer.getManufacturer());
  const batteryExempt = useSamtState((state) => state.batteryExempt);
  const hibernationExempt = useSamtState((state) => state.hibernationExempt);
  const brand = own.names.join(', ');
  return (
    <Page title={t('guide.title')} subtitle={t('guide.subtitle')}>
      <Group title={brand ? t('guide.yourPhone', { brand }) : t('guide.generalSteps')}>
        <BrandSteps guide={own} />
      </Group>
      <Group title={t('guide.androidSettings')}>
        <Exemption kind="battery" isDone={batteryExempt} />
        {hibernationExempt !== null && <Exemption kind="unused" isDone={hibernationExempt} />}
      </Group>
      <CheckCard />
      <Group title={t('guide.otherBrands')}>
        {BRAND_GUIDES.filter((guide) => guide !== own).map((guide) => (
          <FoldedBrandSteps key={guide.names.join()} guide={guide} />
        ))}
      </Group>
      <Notice icon="warning-outline" title={t('guide.uninstall')} hint={t('guide.uninstallHint')} />
    </Page>
  );
}

const EXEMPTIONS = {
  battery: { page: 'battery', action: 'guide.battery.action' },
  unused: { page: 'unusedApp', action: 'common.openSettings' },
} as const;

function Exemption({
  kind,
  isDone,
}: {
  kind: keyof typeof EXEMPTIONS;
  isDone: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const samt = useSamt();
  const { page, action } = EXEMPTIONS[kind];
  return (
    <View style={GROUP_BLOCK}>
      <View>
        <AppText bold>{t(`guide.${kind}.name`)}</AppText>
        <AppText size="hint" tone="muted">
          {t(`guide.${kind}.why`)}
        </AppText>
      </View>
      <StatusLine
        state={isDone ? 'good' : 'open'}
        label={t(`guide.${kind}.${isDone ? 'done' : 'todo'}`)}
      />
      {!isDone && (
        <Button
          kind="secondary"
          label={t(action)}
          onPress={() => showingFailure(samt, samt.services.system.openSettings(page))}
        />
      )}
    </View>
  );
}
