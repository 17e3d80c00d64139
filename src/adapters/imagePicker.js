import { launchImageLibrary } from 'react-native-image-picker';

// Keeps a camera photo under the upload limits.
const MAX_DIMENSION_PX = 2048;

export const imagePicker = {
  /** Uses the system's photo picker, which needs no permission. */
  async pickImage() {
    const { assets, didCancel, errorCode, errorMessage } =
      await launchImageLibrary({
        mediaType: 'photo',
        maxWidth: MAX_DIMENSION_PX,
        maxHeight: MAX_DIMENSION_PX,
        quality: 0.9,
        // Converts HEIC, which the server refuses, to JPEG.
        assetRepresentationMode: 'compatible',
      });
    if (didCancel) {
      return null;
    }
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed: ${errorMessage ?? errorCode}`,
      );
    }
    const [{ uri, fileName, type, fileSize }] = assets;
    return {
      uri,
      name: fileName,
      // iOS reports the unregistered type image/jpg.
      type: type === 'image/jpg' ? 'image/jpeg' : type,
      size: fileSize,
    };
  },
};
