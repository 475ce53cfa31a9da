/** Returns the link that opens `route`. It uses the app's own scheme, since other apps may claim `app://`. */
export function createAppUrl(route: string): string {
  return `weibian://${route.replace(/^\//, '')}`;
}

export function createPassageUrl(passageId: string, lineIndex?: number): string {
  return createAppUrl(`/passage/${passageId}${lineIndex === undefined ? '' : `?line=${lineIndex}`}`);
}
