import { TabScreenHeader } from '@/src/shared/components/TabScreenHeader';
import { Screen } from '@/src/shared/layout/Screen';

export default function CallsRoute() {
  return <Screen header={<TabScreenHeader title="Calls" />}>{null}</Screen>;
}
