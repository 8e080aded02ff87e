import { copyFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { connectToFirebase } from '../../app/services/firebaseConnectionService';
import { resolveProjectPath } from '../../dev/stack/paths';
import { createOutputDirectory, runCommand } from './support/project';

const VALID_SETTINGS = { apiKey: 'key', projectId: 'demo-doran' };

describe('the Metro configuration of a release', () => {
  const directory = createOutputDirectory();
  const configPath = path.join(directory, 'metro.release.config.js');

  beforeAll(() => {
    copyFileSync(resolveProjectPath('metro.release.config.js'), configPath);
    writeFileSync(path.join(directory, 'metro.config.js'), '');
  });

  function loadConfig(settings: object) {
    writeFileSync(
      path.join(directory, 'firebase.app.json'),
      JSON.stringify(settings),
    );
    return runCommand(process.execPath, [configPath]);
  }

  it.each([
    [{ apiKey: '', projectId: '' }, 'apiKey and projectId'],
    [{ apiKey: 'key ', projectId: 'demo-doran' }, 'apiKey'],
    [{ apiKey: 'key' }, 'projectId'],
  ])('refuses the settings %j and names %s', async (settings, invalidKeys) => {
    await expect(loadConfig(settings)).rejects.toThrow(
      `firebase.app.json needs a value without whitespace for ${invalidKeys}.`,
    );
  });

  it('accepts complete settings', async () => {
    await expect(loadConfig(VALID_SETTINGS)).resolves.toBe('');
  });
});

describe('connectToFirebase', () => {
  it("returns the HTTPS address of the project's functions in Seoul", async () => {
    const { auth, functionsUrl } = connectToFirebase(
      VALID_SETTINGS,
      inMemoryPersistence,
    );
    await deleteApp(auth.app);

    expect(functionsUrl).toBe(
      'https://asia-northeast3-demo-doran.cloudfunctions.net',
    );
  });
});
