export { ArchiveScreen } from './presentation/screens/ArchiveScreen';
export { DeleteAccountScreen } from './presentation/screens/DeleteAccountScreen';
