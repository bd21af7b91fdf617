/** A text prefix alone would let `https://app.example` admit `https://app.example.evil.test`. */
function matchesPrefix(returnUrl: string, prefix: string): boolean {
  if (!returnUrl.startsWith(prefix) || !URL.canParse(returnUrl) || !URL.canParse(prefix)) {
    return false;
  }
  const actual = new URL(returnUrl);
  const allowed = new URL(prefix);
  return (
    (allowed.hostname === '' || actual.hostname === allowed.hostname) &&
    (allowed.port === '' || actual.port === allowed.port) &&
    actual.pathname.startsWith(allowed.pathname)
  );
}

export function isAllowedReturnUrl(returnUrl: string, allowedPrefixes: readonly string[]): boolean {
  return allowedPrefixes.some((prefix) => matchesPrefix(returnUrl, prefix));
}
