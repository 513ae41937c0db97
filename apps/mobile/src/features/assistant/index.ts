export { AiConsentRow } from './presentation/components/AiConsentRow';
export { ChatListScreen } from './presentation/screens/ChatListScreen';
export { ConversationScreen } from './presentation/screens/ConversationScreen';
export { ReviewScreen } from './presentation/screens/ReviewScreen';
export { SavedReviewScreen } from './presentation/screens/SavedReviewScreen';
