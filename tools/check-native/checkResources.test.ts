import {
  findKeepRuleProblems,
  findReferenceProblems,
  findTranslationProblems,
  findXmlProblems,
} from './checkResources';

test('reports an unclosed XML element', () => {
  expect(findXmlProblems({ path: 'Info.plist', text: '<dict><key>Name</dict>' })).not.toEqual([]);
});

test('reports a key that one translation lacks', () => {
  const files = ['en', 'ar', 'es'].map((language) => ({
    path: `ios/${language}.lproj/InfoPlist.strings`,
    text: '"Name" = "Text";',
  }));
  expect(findTranslationProblems(files)).toEqual(['ios/fr.lproj/InfoPlist.strings lacks Name']);
});

test.each(['@xml/rules', 'getString(R.string.title)', 'android:name=".track.TrackService"'])(
  'reports the unresolved reference in %s',
  (text) => {
    expect(findReferenceProblems([{ path: 'source', text }], [])).toHaveLength(1);
  },
);

test('ignores a reference to a system resource', () => {
  expect(findReferenceProblems([{ path: 'source', text: 'android.R.string.ok' }], [])).toEqual([]);
});

test.each([
  ['main/res/values/wear.xml', 1],
  ['main/res/raw/wear_keep.xml', 0],
])('a keep rule in %s has %i problems', (path, problemCount) => {
  const text = '<resources tools:keep="@array/names" />';
  expect(findKeepRuleProblems({ path, text })).toHaveLength(problemCount);
});
