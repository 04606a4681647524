import { createContext, useCallback, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Sheet } from './Sheet';

const ConfirmContext = createContext(null);

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`, which opens a
 * sheet and resolves to the user's answer. Dismissing the sheet resolves to false.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);
  const confirm = useCallback(
    options =>
      new Promise(resolve => setRequest({ ...options, isOpen: true, resolve })),
    [],
  );

  function answerRequest(isConfirmed) {
    // The text stays in state for the closing animation.
    setRequest({ ...request, isOpen: false });
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request ? (
        <ConfirmSheet request={request} onAnswer={answerRequest} />
      ) : null}
    </ConfirmContext>
  );
}

function ConfirmSheet({ request, onAnswer }) {
  const {
    isOpen,
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
  } = request;
  return (
    <Sheet isOpen={isOpen} title={title} onClose={() => onAnswer(false)}>
      {message ? (
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      <ButtonRow>
        <Button
          label={cancelLabel}
          variant="secondary"
          onPress={() => onAnswer(false)}
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'reject' : 'primary'}
          onPress={() => onAnswer(true)}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
