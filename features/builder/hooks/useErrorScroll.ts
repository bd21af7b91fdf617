import { type RefCallback, type RefObject, useRef } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { AccessibilityInfo, type ScrollView, type View } from 'react-native';
import { type AnimatedRef, useAnimatedRef, useReducedMotion } from 'react-native-reanimated';

import type { FieldName, FormValues } from '../services/form-values';

/** Each field that can be invalid, in screen order, with the views to show for it. */
const FIELD_SECTIONS = [
  ['name', 'name'],
  ['entry', 'invalidEntryRow'],
  ['entry', 'entry'],
  ['stopLossPct', 'exitLevels'],
  ['targetPct', 'exitLevels'],
  ['trailingSlPct', 'exitLevels'],
  ['exit', 'invalidExitRow'],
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
      const sections = sectionsRef.current;
      const firstInvalid = FIELD_SECTIONS.find(([field, name]) => errors[field] && sections[name]);
      if (!firstInvalid) return;
      const [field, name] = firstInvalid;
      AccessibilityInfo.announceForAccessibility(errors[field]?.message ?? '');
      // `measureLayout` would ignore the transforms that position sortable rows.
      contentRef.current?.measureInWindow((_contentX, contentY) =>
        sections[name]?.measureInWindow((_x, y) =>
          scrollRef.current?.scrollTo({ y: y - contentY, animated }),
        ),
      );
    },
  };
}
