import { describe, expect, it } from 'vitest';
import { Simulation } from './Simulation';

const QUICK_SEED_COUNT = 200;

async function findFirstSeed(mutations, isMatch) {
  for (let seed = 1; seed <= QUICK_SEED_COUNT; seed++) {
    const violations = (await new Simulation(seed, mutations).run()).filter(isMatch);
    if (violations.length > 0) return { seed, violations };
  }
  return null;
}

function overrideMethods(createMethods) {
  return { wrapServer: (server) => Object.assign(Object.create(server), createMethods(server)) };
}

describe('three devices under lost messages, crashes and skewed clocks', () => {
  it('converge, and lose no edit, export or deletion', async () => {
    expect(await findFirstSeed({}, () => true)).toBeNull();
  });
});

describe('the simulation of a broken protocol', () => {
  it('finds a lost edit if uploads have no precondition', async () => {
    const mutations = overrideMethods((server) => ({
      putFile: (idToken, key, body) => server.putFile(idToken, key, body),
    }));
    expect(await findFirstSeed(mutations, ({ kind }) => kind === 'lostEdit')).not.toBeNull();
  });

  it('finds a lost edit if deletions have no precondition', async () => {
    const mutations = overrideMethods((server) => ({
      deleteFile: (idToken, key) => server.deleteFile(idToken, key),
    }));
    expect(await findFirstSeed(mutations, ({ kind }) => kind === 'lostEdit')).not.toBeNull();
  });

  it('finds a deleted design that stays if listings have no tombstones', async () => {
    const mutations = overrideMethods((server) => ({
      listFiles: async (idToken, prefix) =>
        (await server.listFiles(idToken, prefix)).filter(({ deleted }) => !deleted),
    }));
    expect(await findFirstSeed(mutations, ({ kind }) => kind === 'returnedDesign')).not.toBeNull();
  });

  it('finds a false conflict if a restart forgets which revisions were sent', async () => {
    const transformStoredValue = (value) =>
      value.replace(/"replacedRevisions":\[[^\]]+\]/, '"replacedRevisions":["unknown"]');
    const failure = await findFirstSeed({ transformStoredValue }, ({ kind }) => kind === 'falseConflict');
    expect(failure).not.toBeNull();
  });
});
