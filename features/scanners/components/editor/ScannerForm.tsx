import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView, View } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { ConditionGroupEditor } from '@/features/conditions';
import {
  ActionButton,
  ChoiceBar,
  DiscardDraftAction,
  ErrorNotice,
  FieldFrame,
  FormTextField,
  Notice,
  Panel,
  ScreenFrame,
} from '@/shared/components';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { isIntraday, TIMEFRAMES } from '@candlewright/core/market';
import { getScannerPath } from '@candlewright/core/scanners';

import { useLiveScans } from '../../hooks/useLiveScans';
import { useSaveScanner } from '../../hooks/useSaveScanner';
import { type EditorTarget, useScannerForm } from '../../hooks/useScannerForm';
import { removeDraft, useDraftsStore } from '../../stores/drafts.store';

import { UniversePanel } from './UniversePanel';

const TIMEFRAME_CHOICES = TIMEFRAMES.map((value) => ({ value, label: value }));

export function ScannerForm({ target }: { target: EditorTarget }): ReactNode {
  const { t } = useTranslation(['scanners', 'common']);
  const router = useRouter();
  const goBack = useGoBack();
  const scrollRef = useAnimatedRef<ScrollView>();
  const { draftKey, existingScannerId } = target;
  const { form, scannerId } = useScannerForm(target);
  const { control } = form;
  const save = useSaveScanner(scannerId, draftKey);
  const timeframe = useWatch({ control, name: 'timeframe' });
  const hasDraft = useDraftsStore(({ draftsByKey }) => draftsByKey[draftKey] !== undefined);
  const isLive = useLiveScans().get(scannerId)?.state === 'live';

  function openScanner(): void {
    // An edit starts from the scanner's screen, which must not be in the stack twice.
    if (existingScannerId) router.dismissTo(getScannerPath(scannerId));
    else router.replace(getScannerPath(scannerId));
  }

  function discardDraft(): void {
    removeDraft(draftKey);
    goBack();
  }

  function submitForm(): void {
    Keyboard.dismiss();
    void form.handleSubmit(
      (draft) => save.mutate(draft, { onSuccess: openScanner }),
      () => scrollRef.current?.scrollTo({ y: 0 }),
    )();
  }

  const footer = (
    <>
      {save.error && <ErrorNotice error={save.error} />}
      <ActionButton
        requiresNetwork
        label={t('editor.save')}
        isBusy={save.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <ScreenFrame
      title={t(existingScannerId ? 'editor.editTitle' : 'editor.newTitle')}
      subtitle={hasDraft ? t('common:draft.kept') : undefined}
      headerActions={hasDraft && <DiscardDraftAction onDiscard={discardDraft} />}
      scrollRef={scrollRef}
      footer={footer}
    >
      {/* An edit made during the save would be lost with the draft. */}
      <View className="gap-4" style={{ pointerEvents: save.isPending ? 'none' : 'auto' }}>
        {isLive && <Notice message={t('editor.liveNote')} />}
        <FormTextField
          control={control}
          name="name"
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
        />
        <Controller
          control={control}
          name="universe"
          render={({ field, fieldState }) => (
            <UniversePanel
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <Panel title={t('conditions')}>
          <FieldFrame
            label={t('editor.timeframe')}
            hint={t(isIntraday(timeframe) ? 'editor.intradayHint' : 'editor.dailyHint')}
          >
            <Controller
              control={control}
              name="timeframe"
              rules={{ deps: ['conditions'] }}
              render={({ field }) => (
                <ChoiceBar
                  label={t('editor.timeframe')}
                  choices={TIMEFRAME_CHOICES}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </FieldFrame>
          <Controller
            control={control}
            name="conditions"
            render={({ field, fieldState }) => (
              <ConditionGroupEditor
                label={t('conditions')}
                value={field.value}
                onChange={field.onChange}
                timeframe={timeframe}
                error={fieldState.error?.message}
                scrollRef={scrollRef}
              />
            )}
          />
        </Panel>
      </View>
    </ScreenFrame>
  );
}
