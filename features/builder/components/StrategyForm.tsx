import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ActionButton, ErrorNotice, ScreenFrame } from '@/shared/components';

import { useErrorScroll } from '../hooks/useErrorScroll';
import { useSaveStrategy } from '../hooks/useSaveStrategy';
import { type FormSession, useStrategyForm } from '../hooks/useStrategyForm';
import { useDraftsStore } from '../services/drafts.store';

import { LimitsPanel, SizingPanel, WindowPanel } from './AdvancedPanels';
import { EntryPanel, ExitConditionsPanel } from './ConditionPanels';
import { DraftActions } from './DraftActions';
import { ExitLevelsPanel } from './ExitLevelsPanel';
import { BuilderTextField } from './FormControls';
import { InstrumentsPanel } from './InstrumentsPanel';
import { ModeSwitch } from './ModeSwitch';
import { RulesInWordsPanel } from './RulesInWordsPanel';
import { SaveConflictSheet } from './SaveConflictSheet';

export function StrategyForm({
  session,
  onDiscard,
}: {
  session: FormSession;
  onDiscard: () => void;
}): ReactNode {
  const { t } = useTranslation(['builder', 'common']);
  const { draftId, target } = session;
  const form = useStrategyForm(session);
  const { mutation, save } = useSaveStrategy(draftId);
  const { scrollRef, contentRef, createSectionRef, scrollToFirstError } = useErrorScroll();
  const isAdvanced = useWatch({ control: form.control, name: 'mode' }) === 'advanced';
  const hasDraft = useDraftsStore(({ draftsById }) => draftsById[draftId] !== undefined);

  function submitForm(): void {
    Keyboard.dismiss();
    void form.handleSubmit((strategy) => save({ strategy, target }), scrollToFirstError)();
  }

  return (
    <FormProvider {...form}>
      <ScreenFrame
        title={t(target.baseRevision > 0 ? 'title.edit' : 'title.new')}
        subtitle={hasDraft ? t('common:draft.kept') : undefined}
        headerActions={<DraftActions draftId={draftId} onDiscard={onDiscard} />}
        scrollRef={scrollRef}
        footer={
          <>
            {mutation.error && <ErrorNotice error={mutation.error} />}
            <ActionButton
              requiresNetwork
              label={t('save')}
              isBusy={mutation.isPending}
              onPress={submitForm}
            />
          </>
        }
      >
        {/* An edit made during the save would be lost with the draft. */}
        <View
          ref={contentRef}
          collapsable={false}
          className="gap-4"
          style={{ pointerEvents: mutation.isPending ? 'none' : 'auto' }}
        >
          <ModeSwitch />
          <View ref={createSectionRef('name')}>
            <BuilderTextField
              name="name"
              label={t('name.label')}
              placeholder={t('name.placeholder')}
            />
          </View>
          <View ref={createSectionRef('entry')}>
            <EntryPanel scrollRef={scrollRef} invalidRowRef={createSectionRef('invalidEntryRow')} />
          </View>
          <View ref={createSectionRef('exitLevels')}>
            <ExitLevelsPanel />
          </View>
          {isAdvanced && (
            <View ref={createSectionRef('exitConditions')}>
              <ExitConditionsPanel
                scrollRef={scrollRef}
                invalidRowRef={createSectionRef('invalidExitRow')}
              />
            </View>
          )}
          <View ref={createSectionRef('instruments')}>
            <InstrumentsPanel />
          </View>
          {isAdvanced && (
            <>
              <View ref={createSectionRef('sizing')}>
                <SizingPanel />
              </View>
              <View ref={createSectionRef('limits')}>
                <LimitsPanel />
              </View>
              <View ref={createSectionRef('window')}>
                <WindowPanel />
              </View>
            </>
          )}
          <RulesInWordsPanel />
        </View>
      </ScreenFrame>
      <SaveConflictSheet mutation={mutation} save={save} />
    </FormProvider>
  );
}
