import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createServiceError } from './createServiceError';

const MAX_DIMENSION = 1600;

// With a quality of 1, iOS returns a small HEIC photo's bytes labelled as JPEG.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_DIMENSION,
  maxHeight: MAX_DIMENSION,
  quality: 0.8,
};

const ERROR_CODES = {
  permission: 'permission_denied',
  camera_unavailable: 'camera_unavailable',
};

/** Android returns the original when it cannot decode it, and iOS any GIF. */
function isConverted({ uri, type, width, height }) {
  const longestSide = Math.max(width, height);
  return (
    Boolean(uri) &&
    type !== 'image/gif' &&
    longestSide > 0 &&
    longestSide <= MAX_DIMENSION
  );
}

async function pickPhoto(launchPicker) {
  const response = await launchPicker(PICKER_OPTIONS);
  if (response.didCancel) {
    return null;
  }
  const asset = response.assets?.[0];
  if (!asset || !isConverted(asset)) {
    throw createServiceError(
      ERROR_CODES[response.errorCode] ?? 'unreadable_photo',
      response.errorMessage ?? 'The picker returned no converted photo',
    );
  }
  // Both platforms encode all but PNG as JPEG, whatever type they report.
  const isPng = asset.type === 'image/png';
  return {
    uri: asset.uri,
    name: isPng ? 'photo.png' : 'photo.jpg',
    type: isPng ? 'image/png' : 'image/jpeg',
    size: asset.fileSize,
  };
}

export const photoPicker = {
  takePhoto: () => pickPhoto(launchCamera),
  choosePhoto: () => pickPhoto(launchImageLibrary),
};
