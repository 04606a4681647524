import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { OptionRow } from '../OptionRow';
import { toggleValue } from '../toggleValue';
import { Sheet } from './Sheet';

/** A single choice. Without `value`, the options are actions and show no selection. */
export function OptionSheet({ options, value, onSelect, ...sheetProps }) {
  function selectOption(option) {
    sheetProps.onClose();
    onSelect(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      <View style={styles.options}>
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            label={option.label}
            description={option.description}
            icon={option.icon}
            role={value === undefined ? 'button' : 'radio'}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function MultiSelectSheet({ options, values, onChange, ...sheetProps }) {
  return (
    <Sheet
      footer={<Button label="Done" onPress={sheetProps.onClose} />}
      {...sheetProps}
    >
      <View style={styles.options}>
        {options.map(option => (
          <OptionRow
            key={option.value}
            label={option.label}
            description={option.description}
            icon={option.icon}
            role="checkbox"
            isSelected={values.includes(option.value)}
            onPress={() => onChange(toggleValue(values, option.value))}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
