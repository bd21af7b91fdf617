import { uniqBy } from 'es-toolkit';

import { MAX_TEXT_LENGTH } from '../limits';
import { tokenizeText } from '../text/lexer';
import type { TextRange } from '../text/text-error';
import { isToken } from '../text/token-utils';
import * as Tokens from '../text/tokens';

import { type Completion, listCompletions, type SuggestionOptions } from './completions';
import { searchByName } from './name-search';

/** `text` replaces the range from `start` to `end`. */
export type Suggestion = Omit<Completion, 'names'> & TextRange;

export interface TextEdit {
  text: string;
  cursor: number;
}

const MAX_SUGGESTIONS = 20;
const MAX_QUERY_LENGTH = 40;
const QUOTES = /["“”]/g;

/** Returns the offsets at which the name being typed may start, the longest name first. */
function listQueryStarts(textBeforeCursor: string): number[] {
  const cursor = textBeforeCursor.length;
  const [trailingWords = ''] =
    /["“]?[a-z\d&\s]*$/i.exec(textBeforeCursor.slice(-MAX_QUERY_LENGTH)) ?? [];
  const wordStarts = [...trailingWords.matchAll(/\S+/g)].map(
    ({ index }) => cursor - trailingWords.length + index,
  );
  const lastToken = tokenizeText(textBeforeCursor).at(-1);
  const isInsideName =
    /[a-z\d]/i.test(textBeforeCursor.slice(-1)) ||
    isToken(lastToken, Tokens.UnknownWord, Tokens.UnknownCharacter);
  return isInsideName ? wordStarts : [cursor];
}

function filterCompletions(completions: Completion[], typedText: string): Completion[] {
  const matches = searchByName(completions, typedText.replace(QUOTES, ''), ({ names }) => names);
  return matches.slice(0, MAX_SUGGESTIONS);
}

function createSuggestion(
  { names, ...completion }: Completion,
  text: string,
  query: TextRange,
): Suggestion {
  const restOfName =
    completion.kind === 'instrument' ? /^(?:[\w& -]*["”](?!\w)|\w*)/ : /^[a-z\d]*/i;
  const [rest = ''] = query.start < query.end ? (restOfName.exec(text.slice(query.end)) ?? []) : [];
  const end = query.end + rest.length;
  // Changing the name in `SMA(50)` keeps the period that was typed.
  const keepsArguments = text[end] === '(';
  const newText = keepsArguments ? completion.text.split('(')[0] : completion.text;
  return { ...completion, text: newText, start: query.start, end };
}

/** Returns what can be typed at `cursor`, the best match first. */
export function getSuggestions(
  text: string,
  cursor: number,
  options: SuggestionOptions = {},
): Suggestion[] {
  if (text.length > MAX_TEXT_LENGTH) return [];
  for (const start of listQueryStarts(text.slice(0, cursor))) {
    const completions = listCompletions(tokenizeText(text.slice(0, start)), options);
    const suggestions = filterCompletions(completions, text.slice(start, cursor)).map(
      (completion) => createSuggestion(completion, text, { start, end: cursor }),
    );
    if (suggestions.length > 0) return uniqBy(suggestions, (suggestion) => suggestion.text);
  }
  return [];
}

function getSeparator(before: string, after: string): string {
  const isAttached = before === '' || /[(.]$/.test(before) || /^[().,[]/.test(after);
  return isAttached ? '' : ' ';
}

/** Inserts `suggestion` with the spaces it needs, and puts the cursor where typing continues. */
export function applySuggestion(text: string, suggestion: Suggestion): TextEdit {
  const before = text.slice(0, suggestion.start).trimEnd();
  const after = text.slice(suggestion.end).trimStart();
  const head = before + getSeparator(before, suggestion.text) + suggestion.text;
  const headWithSeparator = head + getSeparator(head, after);
  return { text: headWithSeparator + after, cursor: headWithSeparator.length };
}

/** Puts the cursor after `replacement`. */
export function replaceRange(
  text: string,
  { start, end }: TextRange,
  replacement: string,
): TextEdit {
  const head = text.slice(0, start) + replacement;
  return { text: head + text.slice(end), cursor: head.length };
}
