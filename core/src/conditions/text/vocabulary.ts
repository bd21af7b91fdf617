import { memoize, once } from 'es-toolkit';

import { type IndicatorDefinition, type IndicatorOutput, INDICATORS } from '../../indicators';

const IGNORED_CHARACTERS = /[\s_'’]/g;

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

/** `rsi14` is a name and a period, but `T35` is not `T3` and a period. */
function isNameBoundary(lastCharacter: string, nextCharacter: string): boolean {
  return !(/\d/.test(lastCharacter) ? /[a-z\d]/i : /[a-z]/i).test(nextCharacter);
}

/** Looks up values by names of one or more words. */
export class Vocabulary<Value> {
  private readonly valuesByName = new Map<string, Value>();
  private maxNameLength = 0;

  constructor(values: readonly Value[], listNames: (value: Value) => readonly string[]) {
    for (const value of values) {
      for (const name of listNames(value).map(foldName)) {
        this.valuesByName.set(name, value).set(name.replace(/\b-\b/g, ''), value);
        this.maxNameLength = Math.max(this.maxNameLength, name.length);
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
    for (let index = 0; index < text.length && name.length < this.maxNameLength; index++) {
      const character = foldName(text[index]);
      if (character === '') continue;
      name += character;
      if (this.valuesByName.has(name) && isNameBoundary(character, text.charAt(index + 1))) {
        match = text.slice(0, index + 1);
      }
    }
    return match;
  }
}

export function listIndicatorNames({
  shortName,
  name,
  key,
  aliases,
}: IndicatorDefinition): string[] {
  return [shortName, name, key, ...aliases];
}

export function listOutputNames({ field, label }: IndicatorOutput): string[] {
  return [field, label, `${field} line`, ...(OUTPUT_SYNONYMS[field] ?? [])];
}

export const getIndicatorVocabulary: () => Vocabulary<IndicatorDefinition> = once(
  () => new Vocabulary(INDICATORS, listIndicatorNames),
);

export const getOutputVocabulary: (definition: IndicatorDefinition) => Vocabulary<IndicatorOutput> =
  memoize(({ outputs }: IndicatorDefinition) => new Vocabulary(outputs, listOutputNames));
