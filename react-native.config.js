// `npx react-native-asset` links these into android/ and ios/.
module.exports = {
  assets: ['./src/assets/fonts'],
};
