import { NavigationContext } from 'expo-router/react-navigation';
import { use, useSyncExternalStore } from 'react';

/** Like the router's `useIsFocused`, but also usable outside a navigator, where it is true. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);

  function subscribeToFocus(onChange: () => void): () => void {
    const removeFocusListener = navigation?.addListener('focus', onChange);
    const removeBlurListener = navigation?.addListener('blur', onChange);
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
    };
  }

  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}
