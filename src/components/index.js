export { AppText } from './AppText';
export { Avatar } from './Avatar';
export { Badge } from './Badge';
export { Banner } from './Banner';
export { Button } from './Button';
export { ButtonRow } from './ButtonRow';
export { Card, CardFooter, CardList, Divider } from './Card';
export { CardRow } from './CardRow';
export { ChipGroup } from './ChipGroup';
export { DetailRow } from './DetailRow';
export { Entrance } from './Entrance';
export { EmailField, NewPasswordField } from './form/AccountFields';
export { DiscardButton } from './form/DiscardButton';
export { Field, FieldError } from './form/Field';
export { FieldAnchor, Form } from './form/Form';
export {
  FormChipGroup,
  FormField,
  FormSwitch,
  FormTextField,
} from './form/FormFields';
export {
  FormDateField,
  FormMultiSelect,
  FormSelect,
} from './form/FormSheetFields';
export { getDecimalKeyboardType } from './form/getDecimalKeyboardType';
export { SelectField } from './form/SelectField';
export { TextField } from './form/TextField';
export { useConfirmDiscard } from './form/useConfirmDiscard';
export { useUnsavedInputGuard } from './form/useUnsavedInputGuard';
export { HeaderGradient } from './HeaderGradient';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { IconLabel } from './IconLabel';
export { IconSquare } from './IconSquare';
export { LaunchScreen } from './LaunchScreen';
export { PagedList } from './layout/PagedList';
export { Screen } from './layout/Screen';
export { ScreenScroll } from './layout/ScreenScroll';
export { useCloseScreen } from './layout/useCloseScreen';
export { OptionRow } from './OptionRow';
export { ProgressBar, StepBar } from './ProgressBar';
export { SearchBar } from './SearchBar';
export { SectionHeader } from './SectionHeader';
export { useConfirm } from './sheets/ConfirmProvider';
export { DateRangeCalendar, DateRangeSheet } from './sheets/DateRangeSheet';
export { DateSheet } from './sheets/DateSheet';
export { OptionSheet } from './sheets/OptionSheet';
export { Sheet } from './sheets/Sheet';
export { SplitRow } from './SplitRow';
export { EmptyState } from './states/EmptyState';
export { ErrorState } from './states/ErrorState';
export { NotFoundState } from './states/NotFoundState';
export { Skeleton, SkeletonGroup } from './states/Skeleton';
export { SkeletonDetail, SkeletonList } from './states/SkeletonLayouts';
export { StatusChip } from './StatusChip';
export { getStatusColors, getStatusIcon, getStatusLabel } from './statuses';
export { SummaryCard } from './SummaryCard';
export { SwitchRow } from './SwitchRow';
export { Tag } from './Tag';
export { TextButton } from './TextButton';
export {
  showErrorToast,
  showInfoToast,
  showSuccessToast,
} from './toast/showToast';
export { Touchable } from './Touchable';
export { UiProvider } from './UiProvider';
export { useAndroidBack } from './useAndroidBack';
export { useAnnouncement } from './useAnnouncement';
export { useDisclosure } from './useDisclosure';
export { useGuardedPress } from './useGuardedPress';
export { useIsCompact } from './useIsCompact';
