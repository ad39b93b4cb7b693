@font-face {
  font-family: Inter-Regular;
  font-weight: 400;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  font-weight: 600;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  font-weight: 700;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: FontAwesome;
  src: url('@react-native-vector-icons/fontawesome/fonts/FontAwesome.ttf');
}
