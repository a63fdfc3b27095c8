module.exports = {
  assets: [
    'assets/fonts/Nunito-Bold.ttf',
    'assets/fonts/Nunito-ExtraBold.ttf',
    'assets/fonts/Nunito-SemiBold.ttf',
    'node_modules/@ant-design/icons-react-native/fonts/antoutline.ttf',
  ],
};
