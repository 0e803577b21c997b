import fc from 'fast-check';
import { openNodeDatabase } from '../../../test/phone/nodeSqlite';
import { markRemoved } from '../logbook/removal';
import { createSession } from '../logbook/session';
import { beginDraft } from './draft';
import { StorageError } from './errors';
import { openRepository } from './sqlRepository';
import { storeOver } from './store';

const draftOver = async (database) => beginDraft(storeOver(await openRepository(async () => database)));

function session(id, fields = {}) {
  const context = { now: 0, device: { newId: () => id, clock: { utcOffsetMin: () => -210 } } };
  return { ...createSession(context, 'auto', 1000), status: 'saved', endAt: 2000, ...fields };
}

const point = (t) => ({ t, lat: -33.868812, lon: 151.209345, speedMps: 12.34, accuracyM: 5 });

test('any text is read back as it was written', async () => {
  const draft = await draftOver(openNodeDatabase());
  const awkward = fc.constantFrom("'); DROP TABLE sessions; --", '{"a": 1}', 'null', '007', '1e3', 'a\0b');
  const text = fc.oneof(awkward, fc.string({ unit: 'binary' }));
  await fc.assert(
    fc.asyncProperty(text, async (notes) => {
      const written = session('a', {
        notes,
        supervisorName: notes,
        nightMin: 0.1,
        startPlace: { lat: 1.5, lon: -2 },
      });
      draft.putSession(written);
      await draft.commitOrFail();
      expect(await draft.session('a')).toEqual(written);
    }),
    { seed: 1 },
  );
});

test('a draft answers the same before its changes are written as after', async () => {
  const id = fc.constantFrom('a', 'b', 'c');
  const time = fc.integer({ min: 1, max: 20 });
  const fields = fc.record({
    status: fc.constantFrom('saved', 'pending'),
    doubt: fc.constantFrom(null, 'bicycle'),
    endAt: time,
  });
  const change = fc.oneof(
    fc.tuple(id, fields).map(
      ([id, fields]) =>
        (draft) =>
          draft.putSession(session(id, { ...fields, startAt: -id.charCodeAt(0) })),
    ),
    id.map((id) => (draft) => draft.purgeSession(id)),
    fc.tuple(id, fc.array(time)).map(
      ([id, times]) =>
        async (draft) =>
          (await draft.session(id)) && draft.addPoints(id, times.map(point)),
    ),
    fc.tuple(id, time).map(
      ([id, after]) =>
        (draft) =>
          draft.dropPoints(id, after),
    ),
    fc.constant((draft) => draft.commitOrFail()),
  );
  const answers = async (draft) => [
    await draft.sessions({ status: 'pending', undoubted: true }),
    await draft.sessions({ status: 'saved', overlapping: { startAt: 10, endAt: 30 } }),
    await draft.session('a'),
    await draft.points('a'),
    await draft.points('b'),
  ];
  await fc.assert(
    fc.asyncProperty(fc.array(change, { minLength: 15 }), async (changes) => {
      const database = openNodeDatabase();
      const draft = await draftOver(database);
      for (const apply of changes) await apply(draft);
      const before = await answers(draft);
      await draft.commitOrFail();
      expect(await answers(await draftOver(database))).toEqual(before);
      await database.close();
    }),
    { seed: 1 },
  );
});

test('a write that fails part of the way leaves nothing behind', async () => {
  const database = openNodeDatabase();
  const draft = await draftOver(database);
  await database.exec('PRAGMA max_page_count = 1');
  draft.putSession(session('a'));
  draft.addPoints(
    'a',
    Array.from({ length: 30_000 }, (_, index) => point(index + 1)),
  );

  await expect(draft.commitOrFail()).rejects.toThrow(StorageError);
  const next = await draftOver(database);
  expect(await next.session('a')).toBeNull();
  expect(next.level()).toBe('ok');
});

test('a stored session keeps its track while its removal cannot be written', async () => {
  const database = openNodeDatabase();
  const draft = await draftOver(database);
  draft.putSession(session('stored'));
  draft.addPoints('stored', [point(1)]);
  await draft.commit();

  await database.exec('PRAGMA max_page_count = 1');
  draft.putSession(session('larger-than-reserve', { notes: 'n'.repeat(500_000) }));
  draft.putSession(markRemoved(session('stored'), 'passenger', 3000));
  draft.dropPoints('stored');
  await draft.commit();

  expect(draft.level()).toBe('full');
  expect(await (await draftOver(database)).points('stored')).toEqual([point(1)]);
});
