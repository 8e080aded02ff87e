import { existsSync, readdirSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { resolveProjectPath } from '../../dev/stack/paths';
import { readProjectFile, vadModelFileName } from './support/project';

const MAIN_DIRECTORY = 'android/app/src/main';

function readMainFile(relativePath: string) {
  return readProjectFile(`${MAIN_DIRECTORY}/${relativePath}`);
}

function parseXmlFile(relativePath: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(readMainFile(relativePath), true);
}

/** Returns `type/name` for each match of `pattern`, which captures the type and the name. */
function findResources(text: string, pattern: RegExp) {
  return Array.from(
    text.matchAll(pattern),
    ([, type, name]) => `${type}/${name}`,
  );
}

const { manifest } = parseXmlFile('AndroidManifest.xml');
const buildScript = readProjectFile('android/app/build.gradle');

describe('the Android manifest', () => {
  it('declares the permissions of a locked-screen session, and no other', () => {
    expect(manifest['uses-permission'].map(({ name }) => name)).toEqual([
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MICROPHONE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.WAKE_LOCK',
    ]);
  });

  it('declares a private microphone and playback service that outlives the task', () => {
    expect(manifest.application.service).toEqual({
      name: '.audio.SessionService',
      foregroundServiceType: 'microphone|mediaPlayback',
      stopWithTask: 'false',
      exported: 'false',
    });
  });

  it('leaves cleartext traffic to the placeholder that is false in a release', () => {
    expect(manifest.application.usesCleartextTraffic).toBe(
      '${usesCleartextTraffic}',
    );
  });

  it('excludes transcripts from cloud backup', () => {
    expect(manifest.application.allowBackup).toBe('false');
  });

  it('excludes transcripts from a device transfer', () => {
    const resourcePath = manifest.application.dataExtractionRules.slice(1);

    expect(parseXmlFile(`res/${resourcePath}.xml`)).toHaveProperty(
      'data-extraction-rules.device-transfer.exclude',
      { domain: 'database', path: '.' },
    );
  });
});

describe('the Android build', () => {
  it('defines every resource that the source references', () => {
    const filePaths = readdirSync(resolveProjectPath(MAIN_DIRECTORY), {
      recursive: true,
      encoding: 'utf8',
    });
    const source = filePaths
      .filter(filePath => /\.(xml|kt)$/.test(filePath))
      .map(readMainFile)
      .join('\n');
    const definedResources = [
      ...findResources(filePaths.join('\n'), /^res\/([a-z]+).*\/(\w+)\./gm),
      ...findResources(source, /<(color|string|style) name="(\w+)"/g),
    ];
    // The prefix `abc_` marks AppCompat's own resources.
    const referencedResources = findResources(
      source,
      /(?:@|\bR\.)([a-z]+)[/.](?!abc_)(\w+)/g,
    );

    expect(referencedResources).toContain('drawable/ic_notification');
    expect(definedResources).toEqual(
      expect.arrayContaining(referencedResources),
    );
  });

  it('packages the model that the app loads', () => {
    const modelPath = /from\("(.+\.onnx)"\)/.exec(buildScript)![1];

    expect(modelPath).toContain(vadModelFileName);
    expect(existsSync(resolveProjectPath('android/app', modelPath))).toBe(true);
  });

  it('packages the fonts and cues', () => {
    expect(buildScript).toMatch(
      /from\("..\/..\/app\/assets"\) \{\s+include "fonts\/\*", "sounds\/\*"/,
    );
  });

  it('bundles a release with the configuration that checks the Firebase settings', () => {
    expect(buildScript).toContain(
      'bundleConfig = file("../../metro.release.config.js")',
    );
  });

  it('signs only debug builds with the debug key', () => {
    expect(
      buildScript.match(/\w+(?= \{\s+signingConfig signingConfigs.debug)/g),
    ).toEqual(['debug']);
    expect(buildScript).toMatch(
      /release \{\s+signingConfig signingConfigs.release/,
    );
  });
});
