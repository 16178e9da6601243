export { AccountSection } from './account-section';
export { signOut } from './actions';
export { failureOf } from './failures';
export { SignInButtons } from './sign-in-buttons';
export { useAccountText } from './strings';
