import { Camera } from 'expo-camera';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoSource } from '../photoSource';

export const devicePhotoSource: PhotoSource = {
  async requestCameraPermission() {
    return (await Camera.requestCameraPermissionsAsync()).granted;
  },

  async pickFromLibrary(selectionLimit) {
    if (!(await requestMediaLibraryPermissionsAsync()).granted) return { status: 'denied' };
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
    });
    return { status: 'selected', uris: assets?.map((asset) => asset.uri) ?? [] };
  },

  async readPendingSelection() {
    const result = await getPendingResultAsync();
    if (!result || !('assets' in result)) return [];
    return result.assets?.map((asset) => asset.uri) ?? [];
  },
};
