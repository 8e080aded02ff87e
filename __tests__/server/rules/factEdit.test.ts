import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { factTextSchema } from '../../../contract/fact';
import { createClient, seedLearner } from '../../support/rulesHarness';

async function editFact(fields) {
  const uid = await seedLearner();
  await updateDoc(doc(createClient(uid), `users/${uid}/facts/stored`), {
    text: 'Likes jazz.',
    updatedAt: serverTimestamp(),
    ...fields,
  });
}

test.each([
  ['one letter', 'a'],
  ['200 letters', 'a'.repeat(200)],
  ['200 Hangul syllables', '한'.repeat(200)],
  ['200 emoji', '😊'.repeat(200)],
])(
  'the rules and factTextSchema both accept %s',
  async (_description, text) => {
    expect(factTextSchema.safeParse(text).success).toBe(true);
    await assertSucceeds(editFact({ text }));
  },
);

test.each([
  ['an empty string', ''],
  ['ASCII whitespace', ' \t\n\v'],
  ['Unicode spaces', '\u00A0\u3000\u200B\u2060\u3164\uFEFF'],
  ['201 letters', 'a'.repeat(201)],
  ['201 Hangul syllables', '한'.repeat(201)],
  ['201 emoji', '😊'.repeat(201)],
  ['a number', 7],
])(
  'the rules and factTextSchema both reject %s',
  async (_description, text) => {
    expect(factTextSchema.safeParse(text).success).toBe(false);
    await assertFails(editFact({ text }));
  },
);

test('denies an updatedAt other than the server time', async () => {
  await assertFails(editFact({ updatedAt: new Date('2099-01-01') }));
});

test.each([
  { category: 'work' },
  { followUpAsked: true },
  { userId: 'other' },
  { unknownField: 1 },
])('denies an edit that also writes %j', async fields => {
  await assertFails(editFact(fields));
});
