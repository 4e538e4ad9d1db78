/** A failure that callers distinguish by `code`. Each subclass fixes `Code` for `instanceof`. */
export abstract class CodedError<Code extends string> extends Error {
  constructor(
    readonly code: Code,
    message = `The operation failed with code ${code}`,
  ) {
    super(message);
  }
}
