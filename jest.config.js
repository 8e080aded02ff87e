const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

const reactNativeProject = {
  preset: '@react-native/jest-preset',
  // These packages resolve to ES modules or untranspiled source under React Native.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@reduxjs|react-redux|immer|uuid))',
  ],
};

/** Each project is one directory of `__tests__/`. */
function defineProject(name, baseConfig) {
  return {
    ...baseConfig,
    displayName: name,
    roots: [`<rootDir>/__tests__/${name}`],
    testMatch: ['**/*.test.[jt]s?(x)'],
  };
}

/** Loads the platform's own files of React Native and of the libraries. */
function definePhoneProject(platform) {
  return {
    ...defineProject('phone', reactNativeProject),
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch: ['**/phone/*.test.ts', `**/phone/${platform}/*.test.ts`],
  };
}

module.exports = {
  testTimeout: 120_000,
  // A browser test file runs several Chromium instances in real time.
  maxWorkers: 2,
  projects: [
    defineProject('unit', nodeProject),
    defineProject('app', reactNativeProject),
    definePhoneProject('android'),
    definePhoneProject('ios'),
    defineProject('server', nodeProject),
    defineProject('browser', nodeProject),
    defineProject('release', nodeProject),
  ],
};
