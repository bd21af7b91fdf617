import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { AppIcon, AppText } from '@/shared/components';

const SYMBOLS = ['<', '>', '(', ')', '=', '*', '[', ']', ',', '.', '+', '-', '/', '%', '"', ':'];

/** Keys for the symbols that a phone keyboard keeps on its second and third pages. */
export function SymbolBar({ onInsert }: { onInsert: (symbol: string) => void }): ReactNode {
  const { t } = useTranslation('conditions');
  return (
    <View className="flex-1 flex-row items-center">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        className="flex-1"
        contentContainerClassName="gap-1"
      >
        {SYMBOLS.map((symbol) => (
          <Pressable
            key={symbol}
            role="button"
            aria-label={t('sheet.insert', { symbol })}
            onPress={() => onInsert(symbol)}
            className="h-11 w-11 items-center justify-center rounded-lg bg-field active:opacity-60"
          >
            <AppText variant="heading" maxFontSizeMultiplier={1.4}>
              {symbol}
            </AppText>
          </Pressable>
        ))}
      </ScrollView>
      <AppIcon name="chevron-right" size={16} />
    </View>
  );
}
