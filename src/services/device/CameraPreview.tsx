import { CameraView, useCameraPermissions } from 'expo-camera';
import { StyleSheet } from 'react-native';

/** Fills its parent with the live camera picture. Draws nothing, and never asks, without access. */
export function CameraPreview() {
  const [permission] = useCameraPermissions();
  return permission?.granted ? <CameraView mute style={StyleSheet.absoluteFill} /> : null;
}
