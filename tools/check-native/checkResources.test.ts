import { findReferenceProblems, findTranslationProblems, findXmlProblems } from './checkResources';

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
