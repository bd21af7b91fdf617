import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon, AppText } from '@/shared/components';
import {
  describeCondition,
  getParameterHint,
  type ParameterHint,
  type RowReview,
} from '@candlewright/core/conditions';

import { MarkedText } from './MarkedText';
import { RowProblem } from './RowProblem';

const ERROR_CONTEXT_LENGTH = 14;

function Signature({ shortName, parameters, activeIndex }: ParameterHint): ReactNode {
  return (
    <View accessible>
      <AppText variant="label" tone="muted">
        {`${shortName}(`}
        {parameters.map(({ label }, index) => (
          <Fragment key={label}>
            {index > 0 && ', '}
            <AppText
              variant="label"
              tone="muted"
              className={index === activeIndex ? 'font-semibold text-brand underline' : undefined}
            >
              {label}
            </AppText>
          </Fragment>
        ))}
        {')'}
      </AppText>
      <AppText variant="caption" tone="muted">
        {parameters[activeIndex].detail}
      </AppText>
    </View>
  );
}

interface TextFeedbackProps {
  text: string;
  review: RowReview;
  /** Absent unless the user is typing. */
  cursor?: number;
  /** True if a suggestion would complete the name at the cursor. */
  isInsideName: boolean;
  onFix: (fixedText: string) => void;
}

/** The one most useful thing to say about the text: a parameter hint, a problem or its meaning. */
export function TextFeedback({
  text,
  review,
  cursor,
  isInsideName,
  onFix,
}: TextFeedbackProps): ReactNode {
  const { item, error, warning } = review;
  const hint = cursor === undefined ? undefined : getParameterHint(text, cursor);
  if (hint && hint.activeIndex < hint.parameters.length) return <Signature {...hint} />;

  if (error && cursor !== undefined && error.end >= text.trimEnd().length) {
    // An error at the end of the text often means unfinished, not wrong.
    if (isInsideName) return null;
    if (error.start === error.end)
      return (
        <AppText variant="caption" tone="muted">
          {error.message}
        </AppText>
      );
  }

  if (item && !warning) {
    return (
      <View className="flex-row gap-1.5">
        <AppIcon name="check-circle" tone="gain" size={18} />
        <AppText variant="caption" className="flex-1">
          {describeCondition(item)}
        </AppText>
      </View>
    );
  }
  return (
    <RowProblem review={review} onFix={onFix}>
      {error && <MarkedText text={text} range={error} contextLength={ERROR_CONTEXT_LENGTH} />}
    </RowProblem>
  );
}
