export const permissions = {
  openSettings: 'Open Settings',
  camera: {
    title: 'Camera access is off',
    reason:
      'Throughline needs the camera to record your swing. Turn it on in Settings.',
  },
  microphone: {
    title: 'Microphone access is off',
    reason:
      'Throughline needs the microphone to record sound and voice comments. Turn it on in Settings.',
  },
  photoLibrary: {
    title: 'Photo access is off',
    reason:
      'Throughline needs your photo library to save pictures. Turn it on in Settings.',
  },
  localNetwork: {
    title: 'Local network access is off',
    reason:
      'Throughline needs the local network to reach your Wi-Fi camera. Turn it on in Settings.',
  },
  bluetooth: {
    title: 'Bluetooth access is off',
    reason:
      'Throughline needs Bluetooth to read shots from your launch monitor. Turn it on in Settings.',
  },
};
