import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { ROW, RowText } from '@/components/ui/row';
import { Tappable } from '@/components/ui/tappable';
import { showingFailure } from '@/features/state/feedback';
import { useSamt } from '@/features/state/samt-context';
import { useLanguageCode } from '@/hooks/use-language';
import { LANGUAGE_CODES, LANGUAGES } from '@/lib/languages';

import { chooseLanguage } from './language-actions';

export function LanguageList(): ReactElement {
  const { t } = useTranslation();
  const samt = useSamt();
  const chosen = useLanguageCode();
  return (
    <Group role="radiogroup" aria-label={t('language.title')}>
      {LANGUAGE_CODES.map((code) => {
        const isChosen = code === chosen;
        return (
          <Tappable
            key={code}
            role="radio"
            aria-checked={isChosen}
            onPress={() => showingFailure(samt, chooseLanguage(samt, code))}
            // Without padding, every script's row is the same height.
            style={[ROW, { paddingVertical: 0 }]}
          >
            <RowText
              label={LANGUAGES[code].ownName}
              script={LANGUAGES[code].script}
              tone={isChosen ? 'accent' : 'ink'}
              bold={isChosen}
            />
            {isChosen && <Icon name="checkmark" />}
          </Tappable>
        );
      })}
    </Group>
  );
}
