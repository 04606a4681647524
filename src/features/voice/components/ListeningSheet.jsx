import { StyleSheet, View } from 'react-native';

import { AppText, Button, Sheet } from '../../../components';
import { LevelMeter } from './LevelMeter';

const PROMPTS = {
  order: 'Say a dealer, a product or an order number, like “order number 42”.',
  collection: 'Say a dealer, a reference or a number, like “number 17”.',
};

export function ListeningSheet({
  entityType,
  isOpen,
  transcript,
  level,
  onCancel,
}) {
  return (
    <Sheet isOpen={isOpen} onClose={onCancel} title="Listening…">
      <LevelMeter level={level} />
      <View style={styles.text}>
        {transcript ? (
          <AppText variant="amount" align="center">
            {transcript}
          </AppText>
        ) : (
          <AppText color="textSecondary" align="center">
            {PROMPTS[entityType]}
          </AppText>
        )}
      </View>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The sheet keeps its height when the transcript replaces the prompt.
  text: { minHeight: 66, justifyContent: 'center' },
});
