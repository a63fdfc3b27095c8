module.exports = {
  // Codegen reads the specs.
  entry: ['native/specs/*.ts'],
  // The preview's bundler resolves `react-native` to it.
  ignoreDependencies: ['react-native-web'],
};
