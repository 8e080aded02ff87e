/** Checks the directory that `firebase deploy` uploads, outside the checkout. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { CALLABLES } from '../../contract/callables';
import { createAiEnv } from '../../dev/stack/aiEnv';
import functionsPackage from '../../functions/package.json';

const SOURCE_DIRECTORY = path.join(__dirname, '../../functions');
let packageDirectory;

/** Links the declared dependencies only, in place of an install that needs the network. */
function linkDependencies() {
  for (const name of Object.keys(functionsPackage.dependencies)) {
    const installedPath = ['node_modules', '../node_modules']
      .map(directory => path.join(SOURCE_DIRECTORY, directory, name))
      .find(fs.existsSync);
    const linkPath = path.join(packageDirectory, 'node_modules', name);
    fs.mkdirSync(path.dirname(linkPath), { recursive: true });
    fs.symlinkSync(installedPath, linkPath);
  }
}

/** Evaluates `expression` in a new process with an empty environment. */
function evaluateInPackage(expression) {
  const script = `const functions = require('.'); JSON.stringify(${expression})`;
  const options = {
    cwd: packageDirectory,
    env: {},
    encoding: 'utf8',
    stdio: 'pipe',
  };
  return JSON.parse(
    execFileSync(process.execPath, ['--print', script], options),
  );
}

beforeAll(() => {
  execFileSync('npm', ['run', 'build'], {
    cwd: SOURCE_DIRECTORY,
    stdio: 'pipe',
  });
  packageDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'doran-functions-'));
  for (const file of ['package.json', functionsPackage.main]) {
    fs.cpSync(
      path.join(SOURCE_DIRECTORY, file),
      path.join(packageDirectory, file),
    );
  }
  linkDependencies();
});

afterAll(() => fs.rmSync(packageDirectory, { recursive: true }));

test('exports every callable and both jobs, in Seoul', () => {
  const regions = evaluateInPackage(
    'Object.entries(functions).map(([name, { __endpoint }]) => [name, ...__endpoint.region])',
  );

  const expectedNames = [
    ...Object.keys(CALLABLES),
    'sendNudges',
    'finishAccountDeletions',
  ];
  expect(regions.sort()).toEqual(
    expectedNames.sort().map(name => [name, 'asia-northeast3']),
  );
});

test('declares each AI setting without a default, and each key as a secret', () => {
  const params = evaluateInPackage(
    `require('firebase-functions/params').declaredParams.map(param => param.toSpec())`,
  );

  const requiredTypes = params
    .filter(param => param.default === undefined)
    .map(({ name, type }) => [name, type]);
  const expectedTypes = Object.keys(createAiEnv('')).map(name => [
    name,
    name.endsWith('_KEY') ? 'secret' : 'string',
  ]);
  expect(requiredTypes.sort()).toEqual(expectedTypes.sort());
});

test('a call without settings fails with a message that names them', () => {
  expect(() => evaluateInPackage('functions.voiceTurn.run({})')).toThrow(
    'AI_CHAT_URL is not set',
  );
});

test('bundles functions/src and contract only', () => {
  const bundle = fs.readFileSync(
    path.join(packageDirectory, functionsPackage.main),
    'utf8',
  );

  // esbuild starts each module with a comment that holds its path.
  const directories = bundle.match(/(?<=^\/\/ )(\.\.\/)?\w+(?=\/)/gm);
  expect(new Set(directories)).toEqual(new Set(['src', '../contract']));
});
