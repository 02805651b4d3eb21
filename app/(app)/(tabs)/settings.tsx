import { TabScreenHeader } from '@/src/shared/components/TabScreenHeader';
import { Screen } from '@/src/shared/layout/Screen';

export default function SettingsRoute() {
  return <Screen header={<TabScreenHeader title="Settings" />}>{null}</Screen>;
}
