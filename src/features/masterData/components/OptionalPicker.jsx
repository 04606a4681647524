import { useRoute } from '@react-navigation/native';
import { Button, OptionRow } from '../../../components';
import { PickerScreen } from '../../records/components/PickerScreen';
import { useCloseModal } from '../../records/hooks/useModalResult';

/** A modal that returns the chosen item's ID, or null after `clearLabel` is pressed. */
export function OptionalPicker({ clearLabel, getOption, ...pickerProps }) {
  const { selectedId } = useRoute().params;
  const closeModal = useCloseModal();
  return (
    <PickerScreen
      renderItem={({ item }) => (
        <OptionRow
          {...getOption(item)}
          role="radio"
          isSelected={item.id === selectedId}
          onPress={() => closeModal(item.id)}
        />
      )}
      footer={
        selectedId && (
          <Button
            label={clearLabel}
            variant="secondary"
            onPress={() => closeModal(null)}
          />
        )
      }
      {...pickerProps}
    />
  );
}
