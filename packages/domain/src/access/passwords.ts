export const INVITATION_DAYS = 7;
export const RESET_MINUTES = 60;

export const SHORTEST_PASSWORD = 10;
const LONGEST_PASSWORD = 200;

export function passwordProblem(password: string): string | null {
  if (password.trim().length < SHORTEST_PASSWORD) {
    return `Use at least ${SHORTEST_PASSWORD} characters.`;
  }
  return password.length > LONGEST_PASSWORD ? `Use at most ${LONGEST_PASSWORD} characters.` : null;
}

/** Browsers send a fragment to no server, so the code reaches no access log or referrer. */
export const passwordLink = (appUrl: string, code: string) => `${appUrl}/set-password#${code}`;

/** Null for any other address. A link that lost its code on the way gives an empty one. */
export function codeInLink(url: string): string | null {
  const match = /\/set-password\/?(?:\?[^#]*)?(?:#(.*))?$/.exec(url);
  return match && (match[1] ?? '');
}
