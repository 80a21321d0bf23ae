import { Redirect } from 'expo-router';

import { StackScreen } from '@src/ui/Screen';
import { Skeleton } from '@src/ui/Skeleton';

import { useSession } from './SessionProvider';
import { SignInForm } from './SignInForm';

export function SignInScreen() {
  const { status } = useSession();
  if (status === 'signedIn') return <Redirect href="/staff" />;
  return (
    <StackScreen title="Staff sign-in">
      {status === 'loading' ? <Skeleton hasHero /> : <SignInForm />}
    </StackScreen>
  );
}
