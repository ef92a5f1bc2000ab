const path = require('node:path');

// Libraries that ship only ES modules or JSX.
const UNCOMPILED = [
    'react-native',
    '@react-native',
    '@react-navigation',
    'standard-navigation',
    'expo',
    '@expo',
    '@gorhom',
    'nativewind',
    '@reduxjs',
    'immer',
    'react-redux',
    'react-error-boundary',
    'uuid',
    'p-limit',
    'yocto-queue',
];

const project = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.phone.test.js'],
    testEnvironment: '<rootDir>/tests/support/phoneEnvironment.mjs',
    setupFilesAfterEnv: ['<rootDir>/tests/support/nativeModules.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
        // The phone's XMLHttpRequest is native, so requests go through Node's.
        '^axios$': path.join(path.dirname(require.resolve('axios/package.json')), 'dist/node/axios.cjs'),
    },
    // Compiled as Metro compiles it, the React Compiler included.
    transform: {
        '\\.[jt]sx?$': [
            'babel-jest',
            { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
        ],
    },
    transformIgnorePatterns: [
        `/node_modules/(?!${UNCOMPILED.join('|')})`,
        '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
});

module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 120_000, maxWorkers: 2 };
