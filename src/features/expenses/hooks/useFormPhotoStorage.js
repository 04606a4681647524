import { createStorageError } from '../../../api/errors';
import { useServices } from '../../../services/ServicesContext';

/** Keeps the photo of an unsaved form, since the picker's file doesn't survive a restart. */
export function useFormPhotoStorage() {
  const { fileStorage } = useServices();

  return {
    getPhotoUri: photo => fileStorage.getFileUri(photo),
    storePhoto: photo =>
      fileStorage.saveFile(photo).catch(cause => {
        throw createStorageError(cause);
      }),
    // A file that stays behind only takes space, so a failure is not reported.
    deletePhoto: async photo =>
      photo && fileStorage.deleteFile(photo).catch(() => {}),
  };
}
