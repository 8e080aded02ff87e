import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { resolveProjectPath } from '../../dev/stack/paths';
import {
  createOutputDirectory,
  packageJson,
  readProjectFile,
  runReactNativeCli,
} from './support/project';

function findMatches(source: string, pattern: RegExp) {
  return Array.from(source.matchAll(pattern), match => match[1]);
}

describe('autolinking', () => {
  const nativeLibraryNames = Object.keys(packageJson.dependencies).filter(
    name => existsSync(resolveProjectPath('node_modules', name, 'android')),
  );
  let linkedLibraries;

  beforeAll(async () => {
    linkedLibraries = JSON.parse(
      await runReactNativeCli(['config']),
    ).dependencies;
  });

  it('links the runtime dependencies with native code, and no other package', () => {
    expect(Object.keys(linkedLibraries).sort()).toEqual(
      nativeLibraryNames.sort(),
    );
  });

  it.each(nativeLibraryNames)('links %s on both platforms', name => {
    expect(linkedLibraries[name].platforms).toMatchObject({
      android: { packageInstance: expect.stringMatching(/^new \w+/) },
      ios: { podspecPath: expect.stringMatching(/\.podspec$/) },
    });
  });
});

describe('codegen', () => {
  const outputDirectory = createOutputDirectory();
  const kotlinModule = readProjectFile(
    'android/app/src/main/java/com/doran/audio/PlatformAudioModule.kt',
  );
  const objcModule = readProjectFile('ios/Doran/PlatformAudioModule.mm');

  function readGeneratedFile(relativePath: string) {
    return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
  }

  beforeAll(() =>
    runReactNativeCli([
      'codegen',
      '--platform=all',
      `--outputPath=${outputDirectory}`,
    ]),
  );

  it('generates exactly the methods that the Kotlin module overrides', () => {
    const javaSpec = readGeneratedFile(
      'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativePlatformAudioAndroidSpec.java',
    );
    const expectedSignatures = findMatches(
      javaSpec,
      /abstract void (.+);/g,
    ).map(signature =>
      signature.replace(/(\w+) (\w+)/g, '$2: $1').replace('double', 'Double'),
    );

    expect(findMatches(kotlinModule, /^ {2}override fun (.+) \{/gm)).toEqual([
      ...expectedSignatures,
      'invalidate()',
    ]);
  });

  it("targets the Kotlin module's package", () => {
    const { javaPackageName } = packageJson.codegenConfig.android;

    expect(kotlinModule).toContain(`package ${javaPackageName}\n`);
  });

  it('generates a protocol that the Objective-C module implements', () => {
    const header = readGeneratedFile(
      'build/generated/ios/ReactCodegen/PlatformAudioSpec/PlatformAudioSpec.h',
    );
    const [protocol] = findMatches(header, /@protocol ([^]+?)@end/g);
    const expectedSignatures = findMatches(
      protocol.replace(/\s+/g, ' '),
      /- (.+?);/g,
    );

    expect(expectedSignatures).not.toEqual([]);
    expect(findMatches(objcModule, /^- (.+)$/gm)).toEqual(
      expect.arrayContaining(expectedSignatures),
    );
  });

  it('registers the Objective-C module under the name in its spec', () => {
    const [className] = findMatches(objcModule, /@implementation (\w+)/g);

    expect(
      readGeneratedFile(
        'build/generated/ios/ReactCodegen/RCTModuleProviders.mm',
      ),
    ).toContain(`@"PlatformAudioIOS": @"${className}"`);
  });
});
