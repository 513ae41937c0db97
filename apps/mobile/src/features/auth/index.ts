export { guardScreen, useReturnToSignIn } from './presentation/components/ScreenGuard';
export { SignInScreen } from './presentation/screens/SignInScreen';
export { VerifyLinkScreen } from './presentation/screens/VerifyLinkScreen';
