import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { connectToFirebase } from '../../app/services/firebaseConnectionService';

describe('the Firebase settings of a release', () => {
  it.each([
    [{ apiKey: '', projectId: '' }, 'apiKey and projectId'],
    [{ apiKey: ' ', projectId: 'demo-doran' }, 'apiKey'],
    [{ apiKey: 'key' }, 'projectId'],
  ])(
    'are refused as %j, with the missing keys named',
    (settings, missingKeys) => {
      expect(() => connectToFirebase(settings, inMemoryPersistence)).toThrow(
        `firebase.app.json has no value for ${missingKeys}.`,
      );
    },
  );

  it("give the HTTPS address of the project's functions in Seoul", async () => {
    const settings = { apiKey: 'key', projectId: ' demo-doran ' };

    const { auth, functionsUrl } = connectToFirebase(
      settings,
      inMemoryPersistence,
    );
    await deleteApp(auth.app);

    expect(functionsUrl).toBe(
      'https://asia-northeast3-demo-doran.cloudfunctions.net',
    );
  });
});
