/** Shows every digit of a stop or target, since a copy is saved with exactly this value. */
export function formatLevel(levelPct: number): string {
  return `${levelPct}%`;
}
