import { createServiceError } from '../../src/services/createServiceError';
import { documentPicker } from '../../src/services/documentPicker';
import { createFile } from './fileStorage';

const MAX_DIMENSION = 1600;

async function reducePhoto(uri) {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(
    1,
    MAX_DIMENSION / Math.max(image.width, image.height),
  );
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}

async function pickPhoto() {
  const file = await documentPicker.pickDocument({ mimeTypes: ['image/*'] });
  if (!file) {
    return null;
  }
  try {
    return createFile(await reducePhoto(file.uri), 'photo.jpg');
  } catch (error) {
    throw createServiceError('unreadable_photo', error.message);
  }
}

/** The browser's file dialog stands in for both the camera and the gallery. */
export const photoPicker = { takePhoto: pickPhoto, choosePhoto: pickPhoto };
