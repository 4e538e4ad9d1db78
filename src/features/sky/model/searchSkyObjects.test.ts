import { ISS_RECORD } from '../../../../test/support/data/satelliteElements';
import { createSatellite } from '../../../core/astronomy/satellites/Satellite';
import { createLocalization } from '../../../i18n/Localization';
import { createSkySearchIndex, searchSkyObjects } from './searchSkyObjects';

function runSearch(query, language = 'en') {
  const localization = createLocalization({ language, units: 'metric' }, {});
  return searchSkyObjects(createSkySearchIndex([createSatellite(ISS_RECORD)], localization), query);
}

test.each([
  ['m 1', 'en', 'messier:1'],
  ['Messier 110', 'en', 'messier:110'],
  ['ngc224', 'en', 'messier:31'],
  ['orion', 'en', 'constellation:Ori'],
  ['or', 'en', 'messier:42'],
  ['north star', 'en', 'star:11767'],
  ['ISS', 'en', 'satellite:25544'],
  ['International Space Station', 'en', 'satellite:25544'],
  ['the moon', 'en', 'moon'],
  ['Milky Way', 'en', 'galacticCenter'],
  ['Little Dipper', 'en', 'constellation:UMi'],
  ['the Big Dipper', 'en', 'constellation:UMa'],
  ["Orion's Belt", 'en', 'star:26311'],
  ['planet Mars', 'en', 'mars'],
  ['la Voie lactée', 'fr', 'galacticCenter'],
  ['l’étoile du berger', 'fr', 'venus'],
  ['el sol', 'es', 'sun'],
  ['محطة الفضاء الدولية', 'ar', 'satellite:25544'],
  ['venus', 'fr', 'venus'],
  ['etoile polaire', 'fr', 'star:11767'],
  ['Sirius', 'es', 'star:32349'],
  ['الزهره', 'ar', 'venus'],
])('"%s" in %s finds %s first', (query, language, expectedId) => {
  expect(runSearch(query, language)[0].id).toBe(expectedId);
});

test('finds objects by their type', () => {
  expect(runSearch('planetary nebula').map(({ designation }) => designation)).toEqual([
    'M27',
    'M57',
    'M76',
    'M97',
  ]);
});
