import { Screen } from '@/src/shared/layout/Screen';

export default function NumbersRoute() {
  return <Screen title="Numbers">{null}</Screen>;
}
