import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

/**
 * Returns a function that replaces the steps of a finished purchase or port with Numbers, so that
 * Back never returns to them. With `portId`, that port's status opens over Numbers.
 */
export function useResetToNumbers(): (portId?: string) => void {
  const navigation = useNavigation();
  return (portId) => {
    const portRoutes = portId ? [{ name: 'ports/[id]', params: { id: portId } }] : [];
    const routes = [{ name: 'numbers/index' }, ...portRoutes];
    navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
  };
}
