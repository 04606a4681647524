import { ActivityIndicator } from 'react-native';

import {
  Banner,
  Button,
  ButtonRow,
  Card,
  CardRow,
  ProgressBar,
  Sheet,
} from '../../../components';
import { spacing, useTheme } from '../../../theme';

function describeTransfer({ progress, errorMessage }) {
  if (errorMessage) {
    return 'Not downloaded';
  }
  return progress === null
    ? 'Preparing the file…'
    : `Downloading… ${Math.round(progress * 100)}%`;
}

/** Shows the `transfer` of `useWorkbookShare` while there is one. */
export function TransferSheet({ title, name, transfer, onRetry, onCancel }) {
  const { colors } = useTheme();
  // The sheet stays on screen for a moment after a transfer ends.
  const { progress, errorMessage, canRetry } = transfer ?? { progress: 1 };

  return (
    <Sheet isOpen={transfer !== null} onClose={onCancel} title={title}>
      <Card style={{ gap: spacing.md }}>
        <CardRow
          icon="document-text-outline"
          title={name}
          subtitle={describeTransfer({ progress, errorMessage })}
          trailing={
            progress === null && (
              <ActivityIndicator
                accessibilityLabel="Preparing"
                color={colors.brand}
              />
            )
          }
        />
        {!errorMessage && (
          <ProgressBar progress={progress ?? 0} accessibilityLabel="Download" />
        )}
      </Card>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <ButtonRow>
        <Button
          label={errorMessage ? 'Close' : 'Cancel'}
          variant="secondary"
          onPress={onCancel}
        />
        {canRetry && <Button label="Try again" onPress={onRetry} />}
      </ButtonRow>
    </Sheet>
  );
}
