type Measure = (text: string) => number;

function fillLines(pieces: string[], separator: string, width: number, measure: Measure): string[] {
  const lines: string[][] = [];
  let used = 0;
  for (const piece of pieces) {
    const line = lines.at(-1);
    used += measure(separator + piece);
    if (line && used <= width) {
      line.push(piece);
    } else {
      lines.push([piece]);
      used = measure(piece);
    }
  }
  return lines.map((line) => line.join(separator));
}

/** Breaks at spaces, and inside a word only when it is wider than a line. */
export function wrap(text: string, width: number, measure: Measure): string[] {
  if (measure(text) <= width) return [text];
  const words = text.split(' ').flatMap((word) => fillLines([...word], '', width, measure));
  return fillLines(words, ' ', width, measure);
}
