import { memoize, once, union, uniq } from 'es-toolkit';

import {
  getIndicator,
  type IndicatorDefinition,
  type IndicatorOutput,
  INDICATORS,
} from '../../indicators';

const IGNORED_CHARACTERS = /[\s_'’]/g;

export const POPULAR_INDICATOR_KEYS: readonly string[] = [
  'close',
  'rsi',
  'ema',
  'sma',
  'macd',
  'supertrend',
  'volume',
  'vwap',
  'bbands',
];

/** Chart spellings that are not identifiers, and so cannot be aliases. */
const SYMBOLIC_NAMES: Readonly<Partial<Record<string, readonly string[]>>> = {
  plusDi: ['+DI', 'DI+'],
  minusDi: ['-DI', 'DI-'],
  bbPercentB: ['%B', 'BB %B'],
  dayChange: ['% change', 'change %'],
  williamsR: ['%R'],
};

const OUTPUT_SYNONYMS: Readonly<Partial<Record<string, readonly string[]>>> = {
  upper: ['top', 'top band'],
  lower: ['bottom', 'bottom band'],
  middle: ['mid', 'basis'],
  histogram: ['hist'],
  conversion: ['tenkan', 'tenkan sen'],
  base: ['kijun', 'kijun sen'],
  pp: ['point'],
};

/** Removes what does not distinguish names: case, spaces, underscores and apostrophes. */
export function foldName(name: string): string {
  return name.toLowerCase().replace(IGNORED_CHARACTERS, '').replace(/−/g, '-');
}

/** `rsi14` is a name and a period, but `T35` is not `T3` and 5, nor `pivot s1` `pivots` and 1. */
function isNameBoundary(typedName: string, nextCharacter: string): boolean {
  const endsInFragment = /(\d|\s[a-z])$/i.test(typedName);
  return !(endsInFragment ? /[a-z\d]/i : /[a-z]/i).test(nextCharacter);
}

/** Looks up values by names of one or more words. */
export class Vocabulary<Value> {
  private readonly valuesByName = new Map<string, Value>();
  private readonly prefixes = new Set<string>();

  constructor(values: readonly Value[], listNames: (value: Value) => readonly string[]) {
    for (const value of values) {
      const names = listNames(value).map(foldName);
      const unhyphenatedNames = names.map((name) => name.replace(/\b-\b/g, ''));
      for (const name of union(names, unhyphenatedNames)) {
        this.valuesByName.set(name, value);
        for (let length = 1; length <= name.length; length++)
          this.prefixes.add(name.slice(0, length));
      }
    }
  }

  /** `name` must be a result of `matchLongestName`. */
  getValue(name: string): Value {
    const value = this.valuesByName.get(foldName(name));
    if (value === undefined) throw new Error(`Name "${name}" is not in the vocabulary`);
    return value;
  }

  /** Returns the longest name that `text` starts with, as it is written there. */
  matchLongestName(text: string): string | undefined {
    let match: string | undefined;
    let name = '';
    for (let index = 0; index < text.length; index++) {
      const character = foldName(text[index]);
      if (character === '') continue;
      name += character;
      if (!this.prefixes.has(name)) break;
      const typedName = text.slice(0, index + 1);
      if (this.valuesByName.has(name) && isNameBoundary(typedName, text.charAt(index + 1))) {
        match = typedName;
      }
    }
    return match;
  }
}

export function listIndicatorNames(definition: IndicatorDefinition): string[] {
  const { shortName, name, key, aliases } = definition;
  const possessives = aliases.map((alias) => alias.replace(/^(Yesterday|Today)/, "$1's "));
  return uniq([shortName, name, key, ...aliases, ...possessives, ...(SYMBOLIC_NAMES[key] ?? [])]);
}

/** The order breaks ties between suggestions. */
export function listIndicatorsByPopularity(): IndicatorDefinition[] {
  return union(POPULAR_INDICATOR_KEYS.map(getIndicator), INDICATORS);
}

export function listOutputNames({ field, label }: IndicatorOutput): string[] {
  return [field, label, `${field} line`, ...(OUTPUT_SYNONYMS[field] ?? [])];
}

export const getIndicatorVocabulary: () => Vocabulary<IndicatorDefinition> = once(
  () => new Vocabulary(INDICATORS, listIndicatorNames),
);

export const getOutputVocabulary: (definition: IndicatorDefinition) => Vocabulary<IndicatorOutput> =
  memoize(({ outputs }: IndicatorDefinition) => new Vocabulary(outputs, listOutputNames));
