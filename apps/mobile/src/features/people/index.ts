export { contactOf, entityAsMember } from './domain/member-fields';
export { memberLook } from './presentation/components/member-look';
export { peopleSection } from './presentation/components/PeopleTab';
export { MemberFormScreen } from './presentation/screens/MemberFormScreen';
export { PersonScreen } from './presentation/screens/PersonScreen';
