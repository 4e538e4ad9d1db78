import { readPhotoMetadata } from '../../../src/core/photos/photoMetadata';
import type { Figure } from '../../report/figures';
import { evaluateFileCases } from '../evaluateFileCases';
import type { SuiteContext } from '../SuiteContext';

function readResult(bytes: Uint8Array): object {
  const metadata = readPhotoMetadata(bytes);
  if (metadata === null) {
    return { error: 'unsupported_format' };
  }
  return metadata.location ?? { error: 'no_location' };
}

export function evaluateSuite(context: SuiteContext): Figure[] {
  return evaluateFileCases(context, 'photos', readResult);
}
