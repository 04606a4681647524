import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import {
  Button,
  ButtonRow,
  IconLabel,
  ProgressBar,
  showErrorToast,
  useConfirm,
} from '../../../components';
import { spacing } from '../../../theme';
import { ReceiptCard } from './ReceiptCard';

// Sending the same file again can't succeed after these.
const FILE_ERROR_CODES = ['too_large', 'unsupported_file', 'file_missing'];

/** A receipt that is still on this phone. The props are the result of `useReceiptUpload`. */
export function QueuedReceipt({ upload, retryUpload, discardUpload }) {
  return (
    <ReceiptCard uri={upload.uri}>
      <View style={styles.status}>
        <UploadStatus upload={upload} />
      </View>
      {upload.status !== 'uploading' && upload.error && (
        <RecoveryButtons
          canRetry={!FILE_ERROR_CODES.includes(upload.error.code)}
          onRetry={retryUpload}
          onDiscard={discardUpload}
        />
      )}
    </ReceiptCard>
  );
}

function UploadStatus({ upload: { status, progress, error } }) {
  if (status === 'uploading') {
    return (
      <>
        <IconLabel
          icon="cloud-upload-outline"
          text={`Uploading… ${Math.round(progress * 100)}%`}
        />
        <ProgressBar progress={progress} accessibilityLabel="Receipt upload" />
      </>
    );
  }
  if (status === 'failed') {
    return (
      <IconLabel
        icon="alert-circle-outline"
        color="error"
        text={`The photo wasn't uploaded. ${getErrorMessage(error)}`}
      />
    );
  }
  return (
    <IconLabel
      icon="cloud-upload-outline"
      color="warning"
      text={
        error
          ? "Couldn't upload the photo yet. Tillbook will keep trying."
          : 'Waiting to upload'
      }
    />
  );
}

function RecoveryButtons({ canRetry, onRetry, onDiscard }) {
  const confirm = useConfirm();

  function showError(error) {
    showErrorToast(getErrorMessage(error));
  }

  async function discardAfterConfirmation() {
    const isConfirmed = await confirm({
      title: 'Remove this photo?',
      message: 'The expense stays, and you can add another photo.',
      confirmLabel: 'Remove photo',
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDiscard();
    }
  }

  return (
    <ButtonRow>
      <Button
        label="Remove"
        variant="secondary"
        onPress={() => discardAfterConfirmation().catch(showError)}
      />
      {canRetry && (
        <Button
          label="Retry upload"
          variant="tonal"
          onPress={() => onRetry().catch(showError)}
        />
      )}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm, padding: spacing.xs },
});
