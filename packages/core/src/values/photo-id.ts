/** Where the second eight bytes of a UUID begin in its text. */
const SECOND_HALF = 19;

/**
 * A photo's id ends as its taker's does. So it stays theirs whoever uploads it, to whichever
 * household, and whatever a restored server has forgotten.
 */
export function photoIdBy(userId: string, randomId: string): string {
  return randomId.slice(0, SECOND_HALF) + userId.slice(SECOND_HALF);
}
