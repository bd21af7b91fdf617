export const GOOGLE_REDIRECT_PATH = '/oauthredirect';

/**
 * Filters the URLs that the system hands to the router. Android delivers Google's redirect to the
 * router as well as to the auth session, and it names no screen.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  const [urlWithoutQuery] = path.split('?');
  if (!urlWithoutQuery.endsWith(GOOGLE_REDIRECT_PATH)) return path;
  return initial ? '/' : null;
}
