/** Uppercases `text` and removes the ways in which other tools mark an NSE stock. */
export function normalizeSymbol(text: string): string {
  return text
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^NSE ?: ?/, '')
    .replace(/(-EQ|\.NS)$/, '');
}

/** Makes `bajaj auto` equal to `BAJAJ-AUTO`. */
export function toSearchKey(text: string): string {
  return text.toUpperCase().replace(/[\s&\-.,:'’()]/g, '');
}

/** Makes `Infosys Ltd.` equal to `INFOSYS`. */
export function toCompanyKey(name: string): string {
  return toSearchKey(name.replace(/\b(ltd|limited)\.?$/i, ''));
}
