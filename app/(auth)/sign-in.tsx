import { useServices } from '@/src/services';
import { Screen } from '@/src/shared/layout/Screen';

export default function SignInRoute() {
  const { SignInAccessory } = useServices();
  return (
    <Screen title="Sign in" back="none">
      {SignInAccessory && <SignInAccessory />}
    </Screen>
  );
}
