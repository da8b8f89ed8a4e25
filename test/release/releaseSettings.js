export const PLATFORMS = ['ios', 'android'];

export const SERVER_URL = 'https://cleartide.example.org';

/** React Native ships its Hermes compiler for every Mac, and for x64 elsewhere. */
export const IS_BYTECODE_SUPPORTED = process.platform === 'darwin' || process.arch === 'x64';
