import { Banner, Button, OptionSheet } from '../../../components';

/**
 * Shows the source sheet and error of `picker`, a result of `useReceiptPicker`.
 * `children` is the current receipt. Without one, a button adds a photo.
 */
export function ReceiptPicker({ picker, children }) {
  return (
    <>
      {picker.errorBannerProps && <Banner {...picker.errorBannerProps} />}
      {children ?? (
        <Button
          label="Add receipt photo"
          icon="camera-outline"
          variant="dashed"
          onPress={picker.openPicker}
        />
      )}
      <OptionSheet {...picker.sheetProps} />
    </>
  );
}
