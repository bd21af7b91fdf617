/** UTF-16 offsets into the text. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface TextError extends TextRange {
  message: string;
  /** Text to put in place of the range, when one correction is likely. */
  suggestion?: string;
}

/** Unwinds the parser at the first error. `parseCondition` returns `detail` as a value. */
export class ParseError extends Error {
  readonly detail: TextError;

  constructor(message: string, { start, end }: TextRange, suggestion?: string) {
    super(message);
    this.detail = { message, start, end, ...(suggestion !== undefined && { suggestion }) };
  }
}

export function joinRanges(first: TextRange, last: TextRange): TextRange {
  return { start: first.start, end: last.end };
}
