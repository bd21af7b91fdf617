import { type RefCallback, type RefObject, useRef } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { AccessibilityInfo, type ScrollView, type View } from 'react-native';
import { type AnimatedRef, useAnimatedRef, useReducedMotion } from 'react-native-reanimated';

import type { FieldName, FormValues } from '../services/form-values';

/** Each field that can be invalid, in screen order. */
const FIELD_SECTIONS = [
  ['name', 'name'],
  ['entry', 'entry'],
  ['stopLossPct', 'exitLevels'],
  ['targetPct', 'exitLevels'],
  ['trailingSlPct', 'exitLevels'],
  ['exit', 'exitConditions'],
  ['instruments', 'instruments'],
  ['capitalPct', 'sizing'],
  ['fixedQty', 'sizing'],
  ['maxOpenTrades', 'limits'],
  ['maxEntriesPerDay', 'limits'],
  ['dailyLossLimit', 'limits'],
  ['windowStart', 'window'],
  ['windowEnd', 'window'],
] as const satisfies readonly (readonly [FieldName, string])[];

type SectionName = (typeof FIELD_SECTIONS)[number][1];

interface ErrorScroll {
  scrollRef: AnimatedRef<ScrollView>;
  /** For the view that holds all of the scroll view's content. */
  contentRef: RefObject<View | null>;
  createSectionRef: (name: SectionName) => RefCallback<View>;
  scrollToFirstError: (errors: FieldErrors<FormValues>) => void;
}

export function useErrorScroll(): ErrorScroll {
  const scrollRef = useAnimatedRef<ScrollView>();
  const contentRef = useRef<View>(null);
  const sectionsRef = useRef<Partial<Record<SectionName, View | null>>>({});
  const animated = !useReducedMotion();
  return {
    scrollRef,
    contentRef,
    createSectionRef: (name) => (view) => {
      sectionsRef.current[name] = view;
    },
    scrollToFirstError: (errors) => {
      const firstInvalid = FIELD_SECTIONS.find(([field]) => errors[field]);
      if (!firstInvalid || !contentRef.current) return;
      const [field, section] = firstInvalid;
      AccessibilityInfo.announceForAccessibility(errors[field]?.message ?? '');
      sectionsRef.current[section]?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y, animated }),
      );
    },
  };
}
