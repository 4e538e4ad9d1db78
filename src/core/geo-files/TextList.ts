const BATCH_SIZE = 1000;

/** Holds many short texts as a few JSON strings. Each text on its own would retain its whole chunk. */
export class TextList implements Iterable<string> {
  private readonly packedBatches: string[] = [];
  private readonly openBatch: string[] = [];

  appendText(text: string): void {
    if (this.openBatch.push(text) === BATCH_SIZE) {
      this.packedBatches.push(JSON.stringify(this.openBatch.splice(0)));
    }
  }

  *[Symbol.iterator](): Iterator<string> {
    for (const packedBatch of this.packedBatches) {
      yield* JSON.parse(packedBatch);
    }
    yield* this.openBatch;
  }
}
