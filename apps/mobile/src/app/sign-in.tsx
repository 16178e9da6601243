export { SignInReturnScreen as default } from '@/features/account/sign-in-return-screen';
