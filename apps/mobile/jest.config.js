const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'lucide-react-native',
  'standard-navigation',
  'p-limit',
  'yocto-queue',
];

function project(phone) {
  return {
    displayName: phone,
    preset: `jest-expo/${phone}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    transform: { '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/@react-native/babel-preset/',
    ],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/empty-stylesheet.js' },
    setupFilesAfterEnv: ['<rootDir>/test/phone-setup.ts'],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
