module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The Worklets plugin must be last.
  plugins: ['@babel/plugin-transform-class-static-block', 'react-native-worklets/plugin'],
};
