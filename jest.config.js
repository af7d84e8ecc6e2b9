module.exports = {
  maxWorkers: '50%',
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
  ],
};
