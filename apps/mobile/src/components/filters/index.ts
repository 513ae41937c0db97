export { PickerChip } from './PickerChip';
