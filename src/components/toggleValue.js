export function toggleValue(values, toggledValue) {
  return values.includes(toggledValue)
    ? values.filter(value => value !== toggledValue)
    : [...values, toggledValue];
}
