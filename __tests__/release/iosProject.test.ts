import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import * as plist from 'simple-plist';
import xcode from 'xcode';
import { resolveProjectPath } from '../../dev/stack/paths';
import { readProjectFile, vadModelFileName } from './support/project';

const info = plist.parse(readProjectFile('ios/Doran/Info.plist'));
const project = xcode
  .project(resolveProjectPath('ios/Doran.xcodeproj/project.pbxproj'))
  .parseSync();

/** Returns the paths, relative to `ios/`, of a build phase's files and their localizations. */
function listPhasePaths(buildPhase): string[] {
  const { PBXBuildFile, PBXFileReference, PBXVariantGroup } =
    project.hash.project.objects;
  return buildPhase.files
    .map(file => PBXBuildFile[file.value].fileRef)
    .flatMap(
      id => PBXVariantGroup[id]?.children.map(child => child.value) ?? id,
    )
    .map(id => PBXFileReference[id].path.replaceAll('"', ''));
}

function listFileNames(directory: string, pattern: RegExp) {
  return readdirSync(resolveProjectPath(directory)).filter(name =>
    pattern.test(name),
  );
}

const fontFileNames = listFileNames('app/assets/fonts', /\.otf$/);

describe('Info.plist', () => {
  it('declares the background audio mode', () => {
    expect(info.UIBackgroundModes).toEqual(['audio']);
  });

  it('explains the microphone permission, and no other', () => {
    expect(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual(['NSMicrophoneUsageDescription']);
  });

  it.each([
    ['en', /"NSMicrophoneUsageDescription" = "Doran .+";/],
    ['ko', /"NSMicrophoneUsageDescription" = "[가-힣].+";/],
  ])('has the microphone text in %s', (language, expectedLine) => {
    expect(
      readProjectFile(`ios/Doran/${language}.lproj/InfoPlist.strings`),
    ).toMatch(expectedLine);
  });

  it('allows no cleartext traffic', () => {
    expect(info).not.toHaveProperty('NSAppTransportSecurity');
  });

  it('excludes transcripts from backup', () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('registers every font', () => {
    expect([...info.UIAppFonts].sort()).toEqual([
      'Ionicons.ttf',
      ...fontFileNames,
    ]);
  });

  it('adopts the scene life cycle', () => {
    expect(info).toHaveProperty(
      'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
  });

  it('takes the launch screen from the asset catalog', () => {
    const { UIColorName, UIImageName } = info.UILaunchScreen;

    expect(listFileNames('ios/Doran/Images.xcassets', /set$/)).toEqual(
      expect.arrayContaining([
        `${UIColorName}.colorset`,
        `${UIImageName}.imageset`,
      ]),
    );
  });
});

describe('the Xcode project', () => {
  const resourcePaths = listPhasePaths(project.pbxResourcesBuildPhaseObj());

  it('compiles every source file', () => {
    const expectedPaths = listFileNames('ios/Doran', /\.(swift|mm)$/).map(
      name => `Doran/${name}`,
    );

    expect(listPhasePaths(project.pbxSourcesBuildPhaseObj()).sort()).toEqual(
      expectedPaths,
    );
  });

  it('packages the fonts, cues, model, translations and privacy manifest', () => {
    expect(
      resourcePaths.map(resourcePath => path.basename(resourcePath)),
    ).toEqual(
      expect.arrayContaining([
        ...fontFileNames,
        ...listFileNames('app/assets/sounds', /\.wav$/),
        vadModelFileName,
        'InfoPlist.strings',
        'PrivacyInfo.xcprivacy',
      ]),
    );
  });

  it('links AVFoundation, which the podspec of react-native-sound omits', () => {
    expect(listPhasePaths(project.pbxFrameworksBuildPhaseObj())).toContain(
      'System/Library/Frameworks/AVFoundation.framework',
    );
  });

  it('references no missing resource', () => {
    expect(
      resourcePaths.filter(
        resourcePath => !existsSync(resolveProjectPath('ios', resourcePath)),
      ),
    ).toEqual([]);
  });

  it('overrides the entry file in the Debug configuration only', () => {
    expect(project.getBuildProperty('ENTRY_FILE', 'Debug')).toBe(
      'dev/phone/index.tsx',
    );
    expect(project.getBuildProperty('ENTRY_FILE', 'Release')).toBeUndefined();
  });

  it('checks the Firebase settings in the Release configuration only', () => {
    expect(project.getBuildProperty('BUNDLE_CONFIG', 'Release')).toBe(
      'metro.release.config.js',
    );
    expect(project.getBuildProperty('BUNDLE_CONFIG', 'Debug')).toBeUndefined();
  });

  it('has an app icon that the App Store accepts', async () => {
    const iconPath = resolveProjectPath(
      'ios/Doran/Images.xcassets/AppIcon.appiconset/icon.png',
    );

    expect(await sharp(iconPath).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  it('declares no tracking in the privacy manifest', () => {
    expect(
      plist.parse(readProjectFile('ios/Doran/PrivacyInfo.xcprivacy')),
    ).toHaveProperty('NSPrivacyTracking', false);
  });

  it('disables the URL cache', () => {
    expect(readProjectFile('ios/Doran/AppDelegate.swift')).toContain(
      'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0',
    );
  });

  it('builds the microphone permission handler', () => {
    expect(readProjectFile('ios/Podfile')).toContain(
      "setup_permissions(['Microphone'])",
    );
  });
});
