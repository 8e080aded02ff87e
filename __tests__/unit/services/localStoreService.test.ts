import fc from 'fast-check';
import { z } from 'zod';
import {
  clearLocalStorage,
  createLocalStore,
  DEVICE_OWNER,
} from '../../../app/services/localStoreService';
import { createFakeStorage } from '../../support/engine/fakeDevice';

const KEY = 'doran/uid-1/note';

test('a value is stored with its format version and owner', async () => {
  const storage = createFakeStorage();
  await createLocalStore(storage, 'uid-1').writeValue('note', '야근 😴');

  expect(JSON.parse(storage.items.get(KEY))).toEqual({
    version: 1,
    ownerId: 'uid-1',
    value: '야근 😴',
  });
});

test('a damaged value reads as null', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.string({ unit: 'binary' }), fc.json()),
      async text => {
        const store = createLocalStore(
          createFakeStorage({ [KEY]: text }),
          'uid-1',
        );

        expect(await store.readValue('note', z.string())).toBeNull();
      },
    ),
    { seed: 1 },
  ));

test('a truncated value is removed when it is read', async () => {
  const storage = createFakeStorage({
    [KEY]: '{"version":1,"ownerId":"uid-1","value":"I was',
  });
  await createLocalStore(storage, 'uid-1').readValue('note', z.string());

  expect(storage.items.size).toBe(0);
});

test('no method rejects when storage does', async () => {
  const reject = () =>
    Promise.reject(new Error('database disk image is malformed'));
  const storage = {
    getItem: reject,
    setItem: reject,
    removeItem: reject,
    getAllKeys: reject,
  };
  const store = createLocalStore(storage, 'uid-1');

  expect(
    await Promise.all([
      store.readValue('note', z.string()),
      store.writeValue('note', 'text'),
      store.removeValue('note'),
      store.listKeys(''),
    ]),
  ).toEqual([null, false, false, []]);
});

test('clearLocalStorage keeps only the named device keys', async () => {
  const storage = createFakeStorage();
  await createLocalStore(storage, 'uid-1').writeValue('flag', true);
  await createLocalStore(storage, DEVICE_OWNER).writeValue('flag', true);
  await createLocalStore(storage, DEVICE_OWNER).writeValue('theme', 'dark');
  await clearLocalStorage(storage, ['flag']);

  expect([...storage.items.keys()]).toEqual(['doran/device/flag']);
});
