import { listNameTerms, type TermIndex } from '../../../src/core/library/TermIndex';
import { listSearchNames } from './listSearchNames';

/** `namesByItem` has the names of each row or area, before normalization. */
export function createTermIndex(namesByItem: readonly (readonly string[])[]): TermIndex {
  const entries = namesByItem.flatMap((names, itemIndex) =>
    Array.from(new Set(listSearchNames(names).flatMap(listNameTerms)), (term) => ({
      term,
      itemIndex,
    })),
  );
  // By UTF-16 code units, as the lookup compares them.
  entries.sort(
    (first, second) => Number(first.term > second.term) - Number(first.term < second.term),
  );
  const index: Record<string, { terms: string[]; itemIndexes: number[] }> = {};
  for (const { term, itemIndex } of entries.filter((entry) => entry.term !== '')) {
    const list = (index[term[0]] ??= { terms: [], itemIndexes: [] });
    list.terms.push(term);
    list.itemIndexes.push(itemIndex);
  }
  return index;
}
