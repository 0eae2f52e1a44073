import { Camera } from 'expo-camera';

// In a browser, expo-camera fetches its barcode decoder from a CDN, but only for a view that asks for barcodes.
export { CameraView } from 'expo-camera';

export const askForCamera = async (): Promise<boolean> => (await Camera.requestCameraPermissionsAsync()).granted;

export const isCameraAllowed = async (): Promise<boolean> => (await Camera.getCameraPermissionsAsync()).granted;
