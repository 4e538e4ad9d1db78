import type { Figure } from '../report/figures';

export interface SuiteContext {
  readonly dataDirectory: string;
  /** Writes a file below the `--output` directory. Has no effect without that option. */
  writeOutput(relativePath: string, content: string): void;
}

/** The exports of each file in `suites/`. The file name is the suite name. */
export interface SuiteModule {
  evaluateSuite(context: SuiteContext): Figure[] | Promise<Figure[]>;
}
