import { useNavigation } from 'expo-router';

/**
 * Returns a function that runs `action` as soon as the calling screen is focused. Use it to
 * navigate after a request, during which a call may have covered the screen.
 */
export function useRunWhenFocused(): (action: () => void) => void {
  const navigation = useNavigation();

  return (action) => {
    if (navigation.isFocused()) return action();
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      action();
    });
  };
}
