import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Banner,
  Button,
  Card,
  Divider,
  Form,
  FormTextField,
  Icon,
  Screen,
  StatusChip,
  useUnsavedInputGuard,
} from '../../../components';
import { useRecord } from '../../../hooks/useRecord';
import { spacing } from '../../../theme';
import { createOptionalTextRules } from '../../../utils/fieldRules';
import { RecordPlaceholder } from '../../records/components/RecordPlaceholder';
import { useCloseModal } from '../../records/hooks/useModalResult';
import { useStatusChange } from '../../records/hooks/useStatusChange';
import { getNextStatus } from '../../records/utils/recordTypes';
import { QuantityRows } from '../components/QuantityRows';
import { STAGES } from '../utils/stages';

const MAX_NOTE_LENGTH = 300;

/**
 * Confirms one step forward. `stage` and `version` are what the user saw, so a
 * live update can't turn the confirmation into the step after.
 */
export function StageChangeScreen({ route }) {
  const { id, stage, version } = route.params;
  const query = useRecord('order', id);
  const changeStatus = useStatusChange();
  const closeModal = useCloseModal();
  const form = useForm({ defaultValues: { note: '' } });
  useUnsavedInputGuard(form);
  const order = query.record;

  if (!order) {
    return (
      <RecordPlaceholder entityType="order" query={query} backIcon="close" />
    );
  }

  const { actionLabel, notePlaceholder } = STAGES[stage];
  const nextStage = getNextStatus('order', stage);

  async function moveOrder({ note }) {
    const outcome = await changeStatus(
      'order',
      { ...order, version },
      { to: nextStage, reason: note.trim() || undefined },
    );
    if (outcome !== 'failed') {
      closeModal();
    }
  }

  return (
    <Screen
      title={`${actionLabel}?`}
      subtitle={order.number}
      backIcon="close"
      footer={
        <Button
          label={actionLabel}
          icon="arrow-forward"
          onPress={form.handleSubmit(moveOrder)}
        />
      }
    >
      <Form form={form}>
        <Card>
          <AppText variant="heading">{order.dealerName}</AppText>
          <View style={styles.stages}>
            <StatusChip status={stage} />
            <Icon
              name="arrow-forward"
              size={16}
              color="textSecondary"
              isInline
            />
            <StatusChip status={nextStage} />
          </View>
          <Divider />
          <QuantityRows lines={order.lines} maxRowCount={5} />
        </Card>
        <Banner message="An order can't move back a step." />
        <FormTextField
          name="note"
          label="Note (optional)"
          placeholder={notePlaceholder}
          hint="The rep and the dealer see this in the order's history."
          returnKeyType="done"
          rules={createOptionalTextRules(MAX_NOTE_LENGTH)}
        />
      </Form>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stages: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
