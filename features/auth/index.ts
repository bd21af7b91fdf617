export { SessionNavigator } from './components/SessionNavigator';
export { SignedInNavigator } from './components/SignedInNavigator';
export { useUser } from './hooks/useUser';
export { CreateAccountScreen } from './screens/CreateAccountScreen';
export { ResetPasswordScreen } from './screens/ResetPasswordScreen';
export { SignInScreen } from './screens/SignInScreen';
export { describeAuthError } from './services/auth-errors';
export { hasPasswordLogin, reauthenticateUser } from './services/session.service';
export { usePendingReferralStore } from './stores/pending-referral.store';
