import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/shared/components';
import type { Suggestion } from '@candlewright/core/conditions';

interface SuggestionListProps {
  suggestions: readonly Suggestion[];
  onSelect: (suggestion: Suggestion) => void;
}

export function SuggestionList({ suggestions, onSelect }: SuggestionListProps): ReactNode {
  const { t } = useTranslation('conditions');
  return (
    <View role="group" aria-label={t('sheet.suggestions')} className="flex-row flex-wrap gap-1.5">
      {suggestions.map((suggestion) => (
        <Pressable
          key={suggestion.text}
          role="button"
          aria-label={`${suggestion.text}, ${suggestion.detail}`}
          onPress={() => onSelect(suggestion)}
          className="min-h-11 min-w-11 max-w-full justify-center rounded-control bg-field px-3 py-1 active:opacity-60"
        >
          <AppText variant="strong" numberOfLines={1} className="text-[14px] leading-[20px]">
            {suggestion.text}
          </AppText>
          {suggestion.detail.toLowerCase() !== suggestion.text.toLowerCase() && (
            <AppText
              variant="caption"
              tone="muted"
              numberOfLines={1}
              className="text-[12px] leading-[16px]"
            >
              {suggestion.detail}
            </AppText>
          )}
        </Pressable>
      ))}
    </View>
  );
}
