import { readFileSync } from 'node:fs';
import path from 'node:path';
import { resolveProjectPath } from '../../dev/stack/paths';
import {
  createOutputDirectory,
  runCommand,
  runReactNativeCli,
} from './support/project';

const BUILD_TIMEOUT_MS = 300_000;
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  const bundlePath = path.join(createOutputDirectory(), 'index.bundle');
  let sourcePaths: string[];

  beforeAll(async () => {
    await runReactNativeCli([
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // Gradle and Xcode leave minification to Hermes too.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ]);
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    sourcePaths = sources.map(source =>
      path.relative(resolveProjectPath(), source),
    );
  }, BUILD_TIMEOUT_MS);

  it('contains the app, the engine and the phone services', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining([
        'App.tsx',
        'app/engine/session.ts',
        'app/services/phoneService.ts',
      ]),
    );
  });

  it('contains no development, test or server code', () => {
    expect(
      sourcePaths.filter(source => /^(dev|__tests__|functions)\//.test(source)),
    ).toEqual([]);
  });

  it('contains the Firebase Auth build that persists to AsyncStorage', () => {
    expect(sourcePaths).toContain(
      'node_modules/@firebase/auth/dist/rn/index.js',
    );
  });

  it('contains one copy of the Firebase component registry', () => {
    expect(
      sourcePaths.filter(source => source.includes('/@firebase/app/dist/')),
    ).toHaveLength(1);
  });

  it(
    'compiles to Hermes bytecode',
    async () => {
      const hermescPath = resolveProjectPath(
        'node_modules/hermes-compiler/hermesc',
        HERMESC_BY_HOST[process.platform],
      );
      await runCommand(hermescPath, [
        '-emit-binary',
        // The optimizer takes six times as long and accepts the same programs.
        '-O0',
        '-w',
        `-out=${bundlePath}.hbc`,
        bundlePath,
      ]);

      const bytecode = readFileSync(`${bundlePath}.hbc`);
      expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_BYTECODE_MAGIC);
    },
    BUILD_TIMEOUT_MS,
  );
});
