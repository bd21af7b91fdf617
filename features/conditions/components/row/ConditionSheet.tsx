import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, type TextInput, View } from 'react-native';

import { ActionButton, BottomSheet, ChoiceBar } from '@/shared/components';
import { FilledInput } from '@/shared/components/controls/FilledInput';
import {
  applySuggestion,
  getSuggestions,
  replaceRange,
  reviewRowText,
  type Suggestion,
  type TextEdit,
} from '@candlewright/core/conditions';
import type { Timeframe } from '@candlewright/core/market';

import { useConditionText } from '../../hooks/useConditionText';
import type { IndicatorListings } from '../../hooks/useIndicatorListings';
import { useParseOptions } from '../../hooks/useParseOptions';
import {
  INPUT_METHODS,
  type InputMethod,
  useInputMethodStore,
} from '../../services/input-method.store';
import { ConditionComposer } from '../composer/ConditionComposer';

import { SuggestionList } from './SuggestionList';
import { SymbolBar } from './SymbolBar';
import { TextFeedback } from './TextFeedback';

/** Reporting each keystroke would render the whole form behind the sheet. */
const REPORT_DEBOUNCE_MS = 400;

interface ConditionSheetProps {
  isOpen: boolean;
  initialText: string;
  timeframe: Timeframe;
  listings: IndicatorListings;
  /** Called after each pause in editing, and on closing. */
  onChangeText: (text: string) => void;
  onClose: () => void;
}

function isPartialName(text: string, suggestion?: Suggestion): boolean {
  if (!suggestion) return false;
  const typedName = text.slice(suggestion.start, suggestion.end).toLowerCase();
  return typedName !== '' && typedName !== suggestion.text.toLowerCase();
}

function selectInputMethod(inputMethod: InputMethod): void {
  useInputMethodStore.setState({ inputMethod });
}

/** Edits the text of one row, by typing or by tapping. Every way of closing it keeps the text. */
export function ConditionSheet({
  isOpen,
  initialText,
  timeframe,
  listings,
  onChangeText,
  onClose,
}: ConditionSheetProps): ReactNode {
  const { t } = useTranslation(['conditions', 'common']);
  const inputRef = useRef<TextInput>(null);
  const inputMethod = useInputMethodStore((state) => state.inputMethod);
  const parseOptions = useParseOptions(timeframe);

  const { text, selection, applyEdit, inputProps } = useConditionText(initialText);

  const isTyping = inputMethod === 'type';

  // Android raises no keyboard for an input that is focused before its modal has opened.
  const [hasOpened, setHasOpened] = useState(false);
  useEffect(() => {
    if (hasOpened && isTyping) inputRef.current?.focus();
  }, [hasOpened, isTyping]);

  const reportText = useEffectEvent(onChangeText);
  useEffect(() => {
    if (!isOpen) return undefined;
    const timer = setTimeout(() => reportText(text), REPORT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isOpen, text]);

  function closeSheet(): void {
    onChangeText(text);
    Keyboard.dismiss();
    onClose();
  }

  function continueTyping(edit: TextEdit): void {
    applyEdit(edit);
    inputRef.current?.focus();
  }

  const replaceText = (nextText: string): void =>
    applyEdit({ text: nextText, cursor: nextText.length });
  const suggestions = isTyping
    ? getSuggestions(text, selection.end, { ...parseOptions, listings })
    : [];
  const feedback = text.trim() !== '' && (
    // The minimum height keeps the controls beneath from jumping as the feedback changes.
    <View className="min-h-9">
      <TextFeedback
        text={text}
        review={reviewRowText(text, parseOptions)}
        cursor={isTyping ? selection.end : undefined}
        isInsideName={isPartialName(text, suggestions.at(0))}
        onFix={replaceText}
      />
    </View>
  );

  return (
    <BottomSheet
      isOpen={isOpen}
      isScrollable={false}
      title={t('sheet.title')}
      headerActions={
        <View className="w-36">
          <ChoiceBar
            label={t('sheet.inputMethod')}
            choices={INPUT_METHODS.map((value) => ({ value, label: t(`sheet.${value}`) }))}
            value={inputMethod}
            onChange={selectInputMethod}
          />
        </View>
      }
      onOpened={() => setHasOpened(true)}
      onClose={closeSheet}
      footer={
        <View className="flex-row gap-2">
          {isTyping && (
            <SymbolBar
              onInsert={(symbol) => continueTyping(replaceRange(text, selection, symbol))}
            />
          )}
          <ActionButton
            isCompact={isTyping}
            className={isTyping ? undefined : 'flex-1'}
            label={t('common:actions.done')}
            onPress={closeSheet}
          />
        </View>
      }
    >
      {isTyping ? (
        <ScrollView keyboardShouldPersistTaps="always" contentContainerClassName="gap-2 pt-1">
          <FilledInput
            {...inputProps}
            ref={inputRef}
            aria-label={t('sheet.input')}
            placeholder={t('sheet.placeholder')}
            multiline
            blurOnSubmit
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            enterKeyHint="done"
            onSubmitEditing={closeSheet}
          />
          {feedback}
          <SuggestionList
            suggestions={suggestions}
            onSelect={(suggestion) => continueTyping(applySuggestion(text, suggestion))}
          />
        </ScrollView>
      ) : (
        <ConditionComposer
          text={text}
          onChangeText={replaceText}
          timeframe={timeframe}
          listings={listings}
          feedback={feedback}
          onType={() => selectInputMethod('type')}
        />
      )}
    </BottomSheet>
  );
}
