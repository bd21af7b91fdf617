import type { IToken } from 'chevrotain';
import { takeWhile, upperFirst } from 'es-toolkit';

import type { IndicatorParameter } from '../../indicators';
import { MAX_TEXT_LENGTH } from '../limits';
import { tokenizeText } from '../text/lexer';
import { findEnclosingCall } from '../text/token-context';
import { isToken } from '../text/token-utils';
import * as Tokens from '../text/tokens';
import { describeAllowedValues } from '../validation/condition-problems';

export interface HintedParameter {
  label: string;
  detail: string;
}

export interface ParameterHint {
  shortName: string;
  /** The optional source comes first, for an indicator that accepts one. */
  parameters: HintedParameter[];
  /** The index in `parameters` of the argument at the cursor. Past the end for a surplus one. */
  activeIndex: number;
}

const SOURCE_PARAMETER: HintedParameter = {
  label: 'Source',
  detail: 'Optional: a price or an indicator to calculate it on',
};

function describeParameter(parameter: IndicatorParameter): HintedParameter {
  const { label, choices, defaultValue } = parameter;
  const allowedValues = upperFirst(describeAllowedValues(parameter));
  return { label, detail: `${allowedValues}, usually ${choices?.[defaultValue] ?? defaultValue}` };
}

function startsWithSource(argumentTokens: IToken[]): boolean {
  return takeWhile(argumentTokens, (token) => !isToken(token, Tokens.Comma)).some(
    (token) => !isToken(token, Tokens.Literal, Tokens.Dot),
  );
}

/** Describes the indicator whose brackets enclose `cursor`. */
export function getParameterHint(text: string, cursor: number): ParameterHint | undefined {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  const call = findEnclosingCall(tokenizeText(text.slice(0, cursor)));
  if (!call?.definition) return undefined;

  const { shortName, acceptsSource } = call.definition;
  const parameters = call.definition.parameters.map(describeParameter);
  const argumentIndex = call.argumentTokens.filter((token) => isToken(token, Tokens.Comma)).length;
  if (!acceptsSource) return { shortName, parameters, activeIndex: argumentIndex };
  return {
    shortName,
    parameters: [SOURCE_PARAMETER, ...parameters],
    activeIndex: startsWithSource(call.argumentTokens) ? argumentIndex : argumentIndex + 1,
  };
}
