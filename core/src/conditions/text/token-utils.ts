import { type IToken, tokenMatcher, type TokenType } from 'chevrotain';

import type { TextRange } from './text-error';

/** In `words`, a space stands for optional whitespace, and no letter may follow the match. */
export function createPattern(words: string, symbols?: string): RegExp {
  const wordPattern = `(?:${words.replace(/ /g, '[\\s_]*')})(?![a-z])`;
  return new RegExp(symbols ? `${symbols}|${wordPattern}` : wordPattern, 'i');
}

export function isToken(token: IToken | undefined, ...types: TokenType[]): boolean {
  return token !== undefined && types.some((type) => tokenMatcher(token, type));
}

export function getTokenRange({ startOffset, image }: IToken): TextRange {
  return { start: startOffset, end: startOffset + image.length };
}
