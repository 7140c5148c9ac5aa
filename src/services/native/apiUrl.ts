/**
 * Validates the value of EXPO_PUBLIC_API_URL and returns it without a trailing slash. Every request
 * carries the bearer token, so http is accepted only where `isHttpAllowed` is true.
 */
export function parseApiUrl(
  value: string | undefined,
  { isHttpAllowed }: { isHttpAllowed: boolean },
): string {
  const apiUrl = (value ?? '').trim().replace(/\/+$/, '');
  const allowedSchemes = isHttpAllowed ? ['https', 'http'] : ['https'];
  const scheme = /^(\w+):\/\/[^\s?#]+$/.exec(apiUrl)?.[1].toLowerCase();
  if (scheme === undefined || !allowedSchemes.includes(scheme)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an ${allowedSchemes.join(' or ')} URL, received "${apiUrl}". Set it in .env (see .env.example) and bundle again.`,
    );
  }
  return apiUrl;
}
