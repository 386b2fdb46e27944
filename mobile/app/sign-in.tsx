import { SignInScreen } from '@/features/signIn/SignInScreen';

export default function SignInRoute() {
  return <SignInScreen />;
}
