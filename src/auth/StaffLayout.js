import { Stack } from 'expo-router';

import { NoRoleScreen } from './NoRoleScreen';
import { useSession } from './SessionProvider';
import { SignInScreen } from './SignInScreen';

const SCREEN_OPTIONS = { headerShown: false };

/**
 * Guards every staff route. The sign-in form is shown at the requested route, so a deep link opens
 * as soon as the account has a role.
 */
export function StaffLayout() {
  const { status, role } = useSession();
  if (status !== 'signedIn') return <SignInScreen />;
  if (!role) return <NoRoleScreen />;
  return <Stack screenOptions={SCREEN_OPTIONS} />;
}
