import expo from 'expo/metro-config.js';

const config = expo.getDefaultConfig(import.meta.dirname);

// In a browser, expo-sqlite is SQLite compiled to WebAssembly.
config.resolver.assetExts.push('wasm');

export default config;
