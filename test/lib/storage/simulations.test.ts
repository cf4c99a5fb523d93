import * as fc from 'fast-check';

import { buildSimulation } from '../../../dev/builders';
import { buildPaymentPlan } from '../../../lib/loan/buildPaymentPlan';
import { createStorage } from '../../../lib/storage/createStorage';
import { serializeDocument } from '../../../lib/storage/createStoredDocument';
import { createMemoryStore } from '../../fakes/createMemoryStore';
import { offerArbitrary } from '../../fixtures/loanArbitraries';

const OLDER = buildSimulation({ id: 'older', updatedAt: '2027-01-01T00:00:00.000Z' });
const NEWER = buildSimulation({ id: 'newer', updatedAt: '2027-01-02T00:00:00.000Z' });

function createStorageWithText(storedText = serializeDocument([OLDER])) {
  const store = createMemoryStore({ simulations: storedText });
  return { store, storage: createStorage(store) };
}

it('lists the most recently updated simulation first', async () => {
  const { storage } = createStorageWithText(serializeDocument([OLDER, NEWER]));

  expect(await storage.list()).toEqual([NEWER, OLDER]);
});

it.each([
  ['older', OLDER],
  ['missing', null],
])('gets the simulation with id %s', async (id, expected) => {
  expect(await createStorageWithText().storage.get(id)).toEqual(expected);
});

it('replaces the simulation that has the same id', async () => {
  const { storage } = createStorageWithText();

  await storage.save({ ...OLDER, name: 'Renamed' });

  expect(await storage.list()).toEqual([{ ...OLDER, name: 'Renamed' }]);
});

it('restores a removed simulation with its updatedAt', async () => {
  const { storage } = createStorageWithText(serializeDocument([NEWER, OLDER]));
  await storage.remove(OLDER.id);

  await storage.restore(OLDER);

  expect(await storage.list()).toEqual([NEWER, OLDER]);
});

it('reads back every valid simulation', async () => {
  await fc.assert(
    fc.asyncProperty(offerArbitrary.map(buildSimulation), async (simulation) => {
      const { storage } = createStorageWithText();

      await storage.save(simulation);

      expect(await storage.get(simulation.id)).toEqual(simulation);
    }),
  );
});

it('rejects a simulation that it could not read back', async () => {
  await expect(createStorageWithText().storage.save({ ...NEWER, amount: NaN })).rejects.toThrow(
    'amount',
  );
});

it('keeps both of two overlapping saves', async () => {
  const { storage } = createStorageWithText(serializeDocument([]));

  await Promise.all([storage.save(OLDER), storage.save(NEWER)]);

  expect(await storage.list()).toEqual([NEWER, OLDER]);
});

it('keeps earlier data after a failed write', async () => {
  const { store, storage } = createStorageWithText();
  store.failNextWrite();

  await expect(storage.save(NEWER)).rejects.toThrow('injected write failure');

  expect(await storage.list()).toEqual([OLDER]);
});

describe('a failed read', () => {
  it('lists nothing', async () => {
    const { store, storage } = createStorageWithText();
    store.failNextRead('simulations');

    expect(await storage.list()).toEqual([]);
  });

  it('fails the save, and keeps earlier data', async () => {
    const { store, storage } = createStorageWithText();
    store.failNextRead('simulations');

    await expect(storage.save(NEWER)).rejects.toThrow('injected read failure');

    expect(await storage.list()).toEqual([OLDER]);
  });
});

describe.each([
  ['truncated JSON', serializeDocument([OLDER]).slice(0, -10)],
  ['an unknown schemaVersion', JSON.stringify({ schemaVersion: 2, data: [OLDER] })],
])('%s', (_, storedText) => {
  it('lists nothing', async () => {
    expect(await createStorageWithText(storedText).storage.list()).toEqual([]);
  });

  it('is copied to a free backup key before a save replaces it', async () => {
    const { store, storage } = createStorageWithText(storedText);
    store.entries.set('simulations.backup.1', 'earlier backup');

    await storage.save(NEWER);

    expect(Object.fromEntries(store.entries)).toMatchObject({
      'simulations.backup.1': 'earlier backup',
      'simulations.backup.2': storedText,
    });
  });

  it('is not replaced when the backup cannot be written', async () => {
    const { store, storage } = createStorageWithText(storedText);
    store.failNextWrite();

    await expect(storage.save(NEWER)).rejects.toThrow('simulations.backup.1');

    expect(store.entries.get('simulations')).toBe(storedText);
  });
});

describe('one invalid record', () => {
  const invalidRecord = { ...OLDER, id: 'invalid', termMonths: 'twelve' };
  const storedText = serializeDocument([invalidRecord, OLDER]);

  it('is hidden', async () => {
    expect(await createStorageWithText(storedText).storage.list()).toEqual([OLDER]);
  });

  it('is kept by a save', async () => {
    const { store, storage } = createStorageWithText(storedText);

    await storage.save(NEWER);

    expect(store.entries.get('simulations')).toContain(JSON.stringify(invalidRecord));
  });
});

describe('a store within one record of 1.8 MB', () => {
  // "ñ" takes two bytes in UTF-8, so a limit on characters would not be reached.
  const paddingLength = Math.floor((1_800_000 - serializeDocument([OLDER, '']).length) / 2);
  const storedText = serializeDocument([OLDER, 'ñ'.repeat(paddingLength)]);

  it('rejects a save, and keeps earlier data', async () => {
    const { store, storage } = createStorageWithText(storedText);

    await expect(storage.save(NEWER)).rejects.toThrow('exceeds maxByteCount 1800000');

    expect(store.entries.get('simulations')).toBe(storedText);
  });

  it('still deletes', async () => {
    const { storage } = createStorageWithText(storedText);

    await storage.remove(OLDER.id);

    expect(await storage.list()).toEqual([]);
  });
});

it('accepts a save over any stored text', async () => {
  const storedTexts = fc.oneof(fc.string(), fc.json(), fc.jsonValue().map(serializeDocument));
  await fc.assert(
    fc.asyncProperty(storedTexts, async (storedText) => {
      const { storage } = createStorageWithText(storedText);

      await storage.save(NEWER);

      expect(await storage.list()).toEqual([NEWER]);
    }),
  );
});

it('lists only records that calculate, whichever field is corrupted', async () => {
  const corruptValues = fc.oneof(fc.jsonValue(), fc.double(), fc.integer({ min: -2, max: 400 }));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(OLDER)),
      corruptValues,
      async (fieldName, value) => {
        const { storage } = createStorageWithText(
          serializeDocument([{ ...OLDER, [fieldName]: value }]),
        );

        const simulations = await storage.list();

        return simulations.every((simulation) =>
          Number.isFinite(buildPaymentPlan(simulation, 1).totalPaid),
        );
      },
    ),
  );
});
