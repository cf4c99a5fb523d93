import { createStorage } from '../../../lib/storage/createStorage';
import { createMemoryStore } from '../../fakes/createMemoryStore';
import VERSION_1 from '../../fixtures/storageVersion1.json';

// The fixture is what users' phones hold. A schema change adds a migration, and never edits it.
it.each([
  ['simulations', 'list'],
  ['marketRules', 'loadMarketRules'],
  ['settings', 'loadSettings'],
] as const)('opens the %s of schemaVersion 1', async (storageKey, methodName) => {
  const storage = createStorage(
    createMemoryStore({ [storageKey]: JSON.stringify(VERSION_1[storageKey]) }),
  );

  expect(await storage[methodName]()).toEqual(VERSION_1[storageKey].data);
});
