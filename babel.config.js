module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: ['babel-plugin-react-compiler', './scripts/inlineApiUrl.js'],
};
