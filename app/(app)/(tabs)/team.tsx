import { TabScreenHeader } from '@/src/shared/components/TabScreenHeader';
import { Screen } from '@/src/shared/layout/Screen';

export default function TeamRoute() {
  return <Screen header={<TabScreenHeader title="Team" />}>{null}</Screen>;
}
