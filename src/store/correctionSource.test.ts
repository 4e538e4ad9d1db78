import { SIMULATED_CASTER } from '../../dev/simulator/gnss/simulatedServers';
import { correctionSourceSchema } from './correctionSource';

test.each([
  ['port', ' ٢١٠١ ', 2101],
  ['mountpoint', ' /BASE ', 'BASE'],
  ['user', 'name ', 'name'],
])('cleans the %s %j', (name, text, expected) => {
  expect(correctionSourceSchema.validateSync({ ...SIMULATED_CASTER, [name]: text })[name]).toBe(
    expected,
  );
});

test.each([
  ['host', 'example.org\r\nName: value'],
  ['host', ''],
  ['port', '0'],
  ['port', '65536'],
  ['port', '2.101'],
  ['mountpoint', 'A\r\nB'],
  ['mountpoint', '/'],
  ['user', 'a:b'],
])('rejects the %s %j', (name, text) => {
  expect(correctionSourceSchema.isValidSync({ ...SIMULATED_CASTER, [name]: text })).toBe(false);
});
