function project(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    // These ship as ES modules only.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(d3-|ky|n2words|lucide-react-native|pure-rand|'),
    ),
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      '^expo-sqlite$': '<rootDir>/test/expo-sqlite',
    },
  };
}

module.exports = { testTimeout: 120_000, projects: ['ios', 'android'].map(project) };
