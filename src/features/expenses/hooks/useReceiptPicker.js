import { useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { useDisclosure } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

const SOURCE_OPTIONS = [
  { value: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { value: 'gallery', label: 'Choose from gallery', icon: 'images-outline' },
];

const PICKER_MESSAGES = {
  permission_denied: 'Allow Tillbook to use the camera and photos in Settings.',
  camera_unavailable: "The camera isn't available. Choose from the gallery.",
  unreadable_photo: "This photo can't be used. Take or choose another one.",
};

/**
 * Gets a photo from the camera or the gallery and passes it to `onPhoto`.
 * Returns the props of the source sheet, and of a banner if either step failed.
 */
export function useReceiptPicker(onPhoto) {
  const { photoPicker, openSettings } = useServices();
  const sheet = useDisclosure();
  const [error, setError] = useState(null);

  async function pickPhoto(source) {
    setError(null);
    try {
      const photo = await (source === 'camera'
        ? photoPicker.takePhoto()
        : photoPicker.choosePhoto());
      if (photo) {
        await onPhoto(photo);
      }
    } catch (pickError) {
      setError(pickError);
    }
  }

  return {
    openPicker: sheet.open,
    sheetProps: {
      isOpen: sheet.isOpen,
      onClose: sheet.close,
      title: 'Receipt photo',
      options: SOURCE_OPTIONS,
      onSelect: pickPhoto,
    },
    errorBannerProps: error && {
      tone: 'error',
      message: PICKER_MESSAGES[error.code] ?? getErrorMessage(error),
      actionLabel: error.code === 'permission_denied' ? 'Settings' : undefined,
      onAction: openSettings,
    },
  };
}
