import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button, ButtonRow, useIsCompact } from '../../../components';
import { useRecordType } from '../hooks/useRecordType';

/** `children` above the buttons of `recordForm`, a result of `useRecordForm`. */
export function RecordFormFooter({ recordForm, submitLabel, children }) {
  const { entityType, record, saveAsDraft, submitRecord } = recordForm;
  const { noun, statuses } = useRecordType(entityType);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  // At large font sizes the whole footer and the keyboard would leave no room for the focused field.
  const isCollapsed = useIsCompact() && isKeyboardVisible;
  const canSaveDraft = statuses.includes('draft') && !record?.number;
  const verb = record?.status === 'rejected' ? 'Resubmit' : 'Submit';

  return (
    <>
      {!isCollapsed && children}
      <ButtonRow>
        {canSaveDraft && !isCollapsed && (
          <Button
            label="Save draft"
            variant="secondary"
            onPress={saveAsDraft}
          />
        )}
        <Button
          label={submitLabel ?? `${verb} ${noun}`}
          onPress={submitRecord}
        />
      </ButtonRow>
    </>
  );
}
