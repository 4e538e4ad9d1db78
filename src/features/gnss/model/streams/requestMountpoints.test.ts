import { strToU8 } from 'fflate';

import { createFakeClock, createFakeTicker } from '../../../../../dev/fakes/system/fakeTime';
import { SIMULATED_CASTER } from '../../../../../dev/simulator/gnss/simulatedServers';
import { Simulator } from '../../../../../dev/simulator/Simulator';
import { createConnection } from '../../../../services/network/Connection';
import { requestMountpoints } from './requestMountpoints';

/** A request that has received the start of a table. */
function startRequest() {
  const simulator = new Simulator();
  const controller = createConnection({ writeBytes: jest.fn(), releaseSocket: jest.fn() });
  const services = {
    clock: createFakeClock(simulator),
    ticker: createFakeTicker(simulator),
    tcpClient: { openConnection: () => controller.connection },
  };
  const results = [];
  requestMountpoints(services, { ...SIMULATED_CASTER, password: '' }, (result) =>
    results.push(result),
  );
  controller.emitData(strToU8('SOURCETABLE 200 OK\r\n\r\nSTR;BASE;Orléans\r\nENDSOURCE'));
  return { ...controller, simulator, results };
}

test('finishes at an end marker that spans two chunks', () => {
  const { emitData, results } = startRequest();
  emitData(strToU8('TABLE\r\n'));
  expect(results).toMatchObject([{ mountpoints: [{ name: 'BASE', identifier: 'Orléans' }] }]);
});

test('does not present a truncated table as complete', () => {
  const { emitClose, results } = startRequest();
  emitClose('closed');
  expect(results).toEqual([{ failure: 'closed' }]);
});

test('refuses a table above 4 MB', () => {
  const { emitData, results } = startRequest();
  emitData(new Uint8Array(4_000_000));
  expect(results).toEqual([{ failure: 'too_large' }]);
});

test('times out once after 15 s without data', () => {
  const { simulator, results } = startRequest();
  simulator.advanceTime(20_000);
  expect(results).toEqual([{ failure: 'timeout' }]);
});
