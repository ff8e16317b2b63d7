// On Android, Google's answer to a sign-in also arrives as a link. It is no screen.
export function redirectSystemPath({ path }: { path: string }): string | null {
  return /^([\w.]+:)?\/*oauthredirect\b/.test(path) ? null : path;
}
