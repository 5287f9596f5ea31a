module.exports = {
  presets: ['module:@react-native/babel-preset'],
  env: {
    // Bundles only the Paper components that the app imports.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
