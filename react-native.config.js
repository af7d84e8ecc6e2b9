module.exports = {
  dependencies: {
    // iOS decodes barcodes itself, so it does not link ML Kit, which sends usage metrics.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
