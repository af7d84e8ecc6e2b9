module.exports = {
  maxWorkers: '50%',
  // The first render of a file transforms React Native's lazily loaded modules when the cache is cold.
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'domain',
      testEnvironment: 'node',
      roots: ['<rootDir>/domain'],
      transform: {
        '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['module:@react-native/babel-preset'] }],
      },
      transformIgnorePatterns: ['node_modules/(?!uuid)'],
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.{js,ts,tsx}'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(domain|e2e|output|server)/'],
      modulePathIgnorePatterns: ['<rootDir>/(output|server/dist|server/node_modules)/'],
      resolver: './jest.resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['./jest.setup.js'],
      moduleNameMapper: { '\\.css$': '<rootDir>/test/emptyModule.js' },
      // The preset does not transform .mjs, the extension of lucide-react-native's modules.
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        'node_modules/(?!(react-native|@react-native|@react-navigation|@lobehub|@sayem314|@shopify|nativewind|lucide-react-native|react-error-boundary|standard-navigation|uuid))',
      ],
    },
  ],
};
