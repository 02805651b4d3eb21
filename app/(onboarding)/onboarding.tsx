import { Screen } from '@/src/shared/layout/Screen';

export default function OnboardingRoute() {
  return <Screen title="Onboarding">{null}</Screen>;
}
