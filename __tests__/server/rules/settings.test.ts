import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  deleteField,
  doc,
  serverTimestamp,
  updateDoc,
} from 'firebase/firestore';
import { userSettingsSchema } from '../../../contract/user';
import { storedUserSchema } from '../../../functions/src/store/userStore';
import { createClient, seedLearner } from '../../support/rulesHarness';

const SETTING_FIELDS = Object.keys(userSettingsSchema.shape);
const SERVER_FIELDS = Object.keys(storedUserSchema.shape).filter(
  field => !SETTING_FIELDS.includes(field),
);

async function updateOwnUser(update, storedFields = {}) {
  const uid = await seedLearner(storedFields);
  await updateDoc(doc(createClient(uid), 'users', uid), update);
}

function updateSettings(settings) {
  return updateOwnUser({ ...settings, nudgeCheckAt: serverTimestamp() });
}

test('allows the owner to change every field of userSettingsSchema', async () => {
  const settings = userSettingsSchema.parse({
    level: 'advanced',
    levelMode: 'manual',
    timezone: 'America/Argentina/Buenos_Aires',
    notifyEnabled: true,
    notifyWindowStart: '23:30',
    notifyWindowEnd: '00:45',
    subtitlesDefault: false,
    glossEnabled: false,
    pushToken: 'token',
  });
  await assertSucceeds(updateSettings(settings));
});

test.each([
  ...SERVER_FIELDS,
  'deletionRequestedAt',
  'role',
  'plan',
  'unknownField',
])('denies the owner a write of %s', async field => {
  await assertFails(
    updateOwnUser({ [field]: 'advanced' }, { levelMode: 'manual' }),
  );
});

test('denies the owner the removal of their usage', async () => {
  const usageByDate = { '2027-03-09': { callCount: 3000 } };
  await assertFails(
    updateOwnUser({ usageByDate: deleteField() }, { usageByDate }),
  );
});

test.each(SETTING_FIELDS)('denies a list in %s', async field => {
  await assertFails(updateSettings({ levelMode: 'manual', [field]: [] }));
});

test.each(SETTING_FIELDS)('denies the removal of %s', async field => {
  await assertFails(
    updateSettings({ levelMode: 'manual', [field]: deleteField() }),
  );
});

test.each([
  ['an unknown level', { levelMode: 'manual', level: 'native' }],
  ['an unknown level mode', { levelMode: 'premium' }],
  ['a time zone with a space', { timezone: 'Asia Seoul' }],
  ['hour 24', { notifyWindowStart: '24:00' }],
  ['a time with seconds', { notifyWindowEnd: '21:00:00' }],
  ['an oversized push token', { pushToken: 'x'.repeat(4097) }],
])('denies %s', async (_description, settings) => {
  await assertFails(updateSettings(settings));
});

describe('Auto mode', () => {
  const manualLevel = { levelMode: 'manual', level: 'advanced' };

  test('denies a change of level', async () => {
    await assertFails(updateOwnUser({ level: 'advanced' }));
  });

  test('denies a return to Auto that keeps the manual level', async () => {
    await assertFails(updateOwnUser({ levelMode: 'auto' }, manualLevel));
  });

  test('allows a return to Auto at autoLevel', async () => {
    await assertSucceeds(
      updateOwnUser({ levelMode: 'auto', level: 'beginner' }, manualLevel),
    );
  });
});

describe('nudgeCheckAt', () => {
  test.each([
    { timezone: 'Europe/London' },
    { notifyEnabled: true },
    { notifyWindowStart: '08:00' },
    { notifyWindowEnd: '22:00' },
  ])('is required with %j', async settings => {
    await assertFails(updateOwnUser(settings, { nudgeCheckAt: new Date(0) }));
  });

  test('must be the server time', async () => {
    await assertFails(
      updateOwnUser({ notifyEnabled: true, nudgeCheckAt: new Date(0) }),
    );
  });

  test('is not required with other settings', async () => {
    await assertSucceeds(
      updateOwnUser({ pushToken: 'token' }, { nudgeCheckAt: new Date(0) }),
    );
  });
});
