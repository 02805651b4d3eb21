import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { FieldError } from './Field';

test('an error is announced by a call on iOS, and only by its live region on Android', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

  render(<FieldError message="Enter a name." />);

  expect(await screen.findByRole('alert')).toHaveProp('aria-live', 'polite');
  expect(announce.mock.calls.map(([message]) => message)).toEqual(
    Platform.OS === 'ios' ? ['Enter a name.'] : [],
  );
});
