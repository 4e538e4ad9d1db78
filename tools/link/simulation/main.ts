import { parseArgs } from 'node:util';
import { number, object, string } from 'yup';

import { MAXIMUM_PEER_COUNT } from '../../../src/core/link-protocol/protocolConstants';
import { MS_PER_HOUR, MS_PER_SECOND } from '../../../src/core/units/time';
import { runCommand } from '../../cli/runCommand';
import { reportFigures } from '../../report/figures';
import { GroupSimulation } from './GroupSimulation';
import { NETWORK_TYPES } from './SimulatedRadio';

const MAXIMUM_RECOVERY_DURATION_S = 30;

const argumentSchema = object({
  network: string().oneOf(NETWORK_TYPES).default('hosted'),
  phones: number()
    .integer()
    .min(2)
    .max(MAXIMUM_PEER_COUNT + 1)
    .default(20),
  hours: number().positive().max(20).default(8),
  seed: number().integer().min(0).default(1),
});

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      network: { type: 'string' },
      phones: { type: 'string' },
      hours: { type: 'string' },
      seed: { type: 'string' },
    },
  });
  const { network, phones, hours, seed } = argumentSchema.validateSync({ ...values });
  const durationS = (hours * MS_PER_HOUR) / MS_PER_SECOND;
  const simulation = new GroupSimulation({
    networkType: network,
    phoneCount: phones,
    durationS,
    seed,
  });
  const result = await simulation.runSimulation();
  const recoveries = [...result.recoveries].sort(
    (first, second) => second.durationS - first.durationS,
  );
  const [slowest] = recoveries;
  reportFigures([
    { label: 'Events', value: recoveries.length },
    {
      label: 'Median recovery',
      value: recoveries[Math.floor(recoveries.length / 2)].durationS,
      unit: 's',
    },
    {
      label: `Slowest recovery (${slowest.eventType} at ${slowest.timeS} s)`,
      value: slowest.durationS,
      unit: 's',
      maximum: MAXIMUM_RECOVERY_DURATION_S,
    },
    { label: 'Lists with a duplicate', value: result.duplicateListingCount, maximum: 0 },
    { label: 'Signals, per recipient', value: result.expectedCount },
    { label: 'Signals merged into their repetition', value: result.mergedCount },
    { label: 'Signals lost', value: result.lostCount, maximum: 0 },
    { label: 'Signals shown twice or to the wrong phone', value: result.surplusCount, maximum: 0 },
  ]);
}

runCommand(main);
