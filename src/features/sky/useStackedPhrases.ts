import { useIsNarrowLayout } from '../../ui/hooks/useIsNarrowLayout';

/** In a narrow layout, puts each of the phrases that " · " separates in `text` on its own line. */
export function useStackedPhrases(text: string): string {
  return useIsNarrowLayout() ? text.replace(/ · /g, '\n') : text;
}
