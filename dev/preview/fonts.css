@font-face {
  font-family: 'Fraunces-Bold';
  src: url('../../assets/fonts/Fraunces-Bold.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Regular';
  src: url('../../assets/fonts/PlusJakartaSans-Regular.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Medium';
  src: url('../../assets/fonts/PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-SemiBold';
  src: url('../../assets/fonts/PlusJakartaSans-SemiBold.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('../../assets/fonts/PlusJakartaSans-Bold.ttf');
}
