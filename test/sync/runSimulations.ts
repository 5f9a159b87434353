import { parseArgs } from 'node:util';
import { Simulation } from './Simulation';

const { values } = parseArgs({
  options: { seeds: { type: 'string', default: '1000' }, 'first-seed': { type: 'string', default: '1' } },
});
const seedCount = Number(values.seeds);
const firstSeed = Number(values['first-seed']);
if (!Number.isInteger(seedCount) || seedCount < 1 || !Number.isInteger(firstSeed)) {
  console.error('Usage: npm run test:sync -- [--seeds COUNT] [--first-seed SEED]');
  process.exit(2);
}

let failureCount = 0;
for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
  const violations = await new Simulation(seed).run();
  if (violations.length === 0) continue;
  failureCount++;
  console.error(`Seed ${seed}: ${violations.map(({ kind, detail }) => `${kind} (${detail})`).join(', ')}`);
}
console.log(`${seedCount - failureCount} of ${seedCount} seeds passed`);
process.exitCode = failureCount === 0 ? 0 : 1;
