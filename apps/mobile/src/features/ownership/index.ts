export {
  HolderWarning,
  ownerAddOptions,
  ownersAction,
  OwnersSection,
} from './presentation/components/OwnersSection';
export { OwnersFormScreen } from './presentation/screens/OwnersFormScreen';
export { OwnershipScreen } from './presentation/screens/OwnershipScreen';
