import { createStorage } from '../../../lib/storage/createStorage';
import { createMemoryStore } from '../../fakes/createMemoryStore';
import VERSION_1 from '../../fixtures/storageVersion1.json';

// The fixture is what users' phones hold. A schema change adds a migration, and never edits it.
it('opens everything that schemaVersion 1 stored', async () => {
  const entries = Object.entries(VERSION_1).map(([key, value]) => [key, JSON.stringify(value)]);

  const storage = createStorage(createMemoryStore(Object.fromEntries(entries)));

  expect(await storage.list()).toEqual(VERSION_1.simulations.data);
  expect(await storage.loadMarketRules()).toEqual(VERSION_1.marketRules.data);
  expect(await storage.loadSettings()).toEqual(VERSION_1.settings.data);
});
