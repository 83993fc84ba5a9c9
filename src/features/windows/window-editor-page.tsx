import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Page } from '@/components/page';
import { ConfirmSheet } from '@/components/sheet';
import { showToast } from '@/components/toasts';
import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { Notice } from '@/components/ui/notice';
import { ROW, RowText } from '@/components/ui/row';
import { Toggle } from '@/components/ui/toggle';
import { SPACE } from '@/constants/tokens';
import { buzz, showingFailure } from '@/features/state/feedback';
import { useSamt, useSamtState } from '@/features/state/samt-context';
import { goBack } from '@/lib/navigation';

import { DiscardGuard } from './discard-guard';
import { hasTimes, type WindowId } from './prayer-window';
import { TimeFields } from './time-fields';
import { clearWindow, saveWindow } from './window-actions';
import { firstDraft } from './window-drafts';
import { refusalOf } from './window-rules';
import { windowName } from './window-text';

const DAYS: Partial<Record<WindowId, 'exceptFriday' | 'fridaysOnly'>> = {
  dhuhr: 'exceptFriday',
  jumuah: 'fridaysOnly',
};

export function WindowEditorPage({ id }: { id: WindowId }): ReactElement {
  const { t } = useTranslation();
  const samt = useSamt();
  const windows = useSamtState((state) => state.windows);
  const [wasSet] = useState(hasTimes(windows[id]));
  const [opened] = useState(firstDraft(id, windows));
  const [draft, setDraft] = useState(opened);
  const [stage, setStage] = useState<'editing' | 'refused' | 'askingToClear' | 'saving' | 'done'>(
    'editing',
  );

  const prayer = windowName(id, t);
  const refusal = refusalOf({ ...windows[id], ...draft }, windows);
  const timesChanged = draft.startMin !== opened.startMin || draft.endMin !== opened.endMin;
  const isBusy = stage === 'saving' || stage === 'done';

  useEffect(() => {
    if (stage === 'done') goBack();
  }, [stage]);

  function finishWith(action: Promise<unknown>, confirmation: string): void {
    setStage('saving');
    showingFailure(samt, action);
    action.then(
      () => {
        buzz(samt, 'Confirm');
        showToast('good', confirmation);
        setStage('done');
      },
      () => setStage('editing'),
    );
  }

  function save(): void {
    if (!refusal) return finishWith(saveWindow(samt, id, draft), t('editor.saved', { prayer }));
    buzz(samt, 'Reject');
    setStage('refused');
  }

  return (
    <Page title={prayer} subtitle={t(`editor.${DAYS[id] ?? 'everyDay'}`)}>
      <TimeFields
        id={id}
        draft={draft}
        onChange={setDraft}
        refusal={hasTimes(draft) || stage === 'refused' ? refusal : null}
      />
      {!wasSet && hasTimes(draft) && !timesChanged && <Notice title={t('editor.suggested')} />}
      <Group>
        <Toggle
          label={t('editor.enabled')}
          value={draft.enabled}
          onChange={(enabled) => setDraft({ ...draft, enabled })}
          style={ROW}
        >
          <RowText label={t('editor.enabled')} />
        </Toggle>
      </Group>
      <View style={styles.buttons}>
        <Button label={t('editor.save')} onPress={save} disabled={isBusy} />
        {wasSet && (
          <Button
            kind="plain"
            label={t('editor.clear')}
            onPress={() => setStage('askingToClear')}
            disabled={isBusy}
          />
        )}
      </View>
      {stage === 'askingToClear' && (
        <ConfirmSheet
          title={t('editor.clearTitle', { prayer })}
          body={t('editor.clearBody')}
          confirmLabel={t('editor.clearConfirm')}
          onConfirm={() => finishWith(clearWindow(samt, id), t('editor.cleared', { prayer }))}
          onCancel={() => setStage('editing')}
        />
      )}
      <DiscardGuard hasChanges={!isBusy && (timesChanged || draft.enabled !== opened.enabled)} />
    </Page>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACE.sm } });
