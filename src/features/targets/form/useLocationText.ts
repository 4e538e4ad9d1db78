import { useMemo } from 'react';

import type { LatLon } from '../../../core/geodesy/LatLon';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { type LocationTextResult, resolveLocationText } from '../model/resolveLocationText';

export function useLocationText(text: string, reference: LatLon | null): LocationTextResult {
  const { language } = useLocalization();
  return useMemo(() => resolveLocationText(text, reference, language), [text, reference, language]);
}
