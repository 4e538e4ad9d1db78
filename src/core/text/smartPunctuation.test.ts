import { applySmartPunctuation, foldSmartPunctuation } from './smartPunctuation';

test.each([
  ['l’été', "l'été"],
  ['‘a’ “b” „c“', `'a' "b" "c"`],
  ['«\u00a0col\u00a0» «paso»', '"col" "paso"'],
  ['a—b-c…', 'a--b-c...'],
])('folds %s to %s', (text, expected) => {
  expect(foldSmartPunctuation(text)).toBe(expected);
});

test('opens a quotation only at the start of a word', () => {
  expect(applySmartPunctuation(`"it's" 'a'--b`)).toBe('“it’s” ‘a’—b');
});
