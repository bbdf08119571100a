/** The places of the peaks and dips in turn, from a peak on, that differ by more than `minSwing`. */
export function findTurns(levels: Float32Array, minSwing: number): number[] {
  const turns: number[] = [];
  let direction = 1;
  let extreme = 0;
  for (let at = 0; at < levels.length; at++) {
    const gain = ((levels[at] ?? 0) - (levels[extreme] ?? 0)) * direction;
    const hasTurned = gain < -minSwing;
    if (hasTurned) {
      turns.push(extreme);
      direction = -direction;
    }
    if (hasTurned || gain > 0) extreme = at;
  }
  return [...turns, extreme];
}
