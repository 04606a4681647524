import { Icon } from '../../../components';

/** The mark of a selectable row. The row carries the accessibility state. */
export function Checkmark({ isChecked }) {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isChecked ? 'brand' : 'controlOutline'}
    />
  );
}
