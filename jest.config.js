module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/*.test.ts?(x)'],
  // A cold transform of the routes takes far longer than Jest's five seconds.
  testTimeout: 120000,
  moduleNameMapper: {
    // The source that Metro uses: the compiled build has no worklets.
    '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
  },
};
