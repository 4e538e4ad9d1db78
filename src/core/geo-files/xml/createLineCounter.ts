/** Returns a function from an index of `text` to its line, from 1. Indices must not decrease. */
export function createLineCounter(text: string): (offset: number) => number {
  let lineNumber = 1;
  let lineEnd = text.indexOf('\n');
  return (offset) => {
    while (lineEnd !== -1 && lineEnd < offset) {
      lineNumber += 1;
      lineEnd = text.indexOf('\n', lineEnd + 1);
    }
    return lineNumber;
  };
}
