import { render, screen, userEvent } from '@testing-library/react-native';
import fc from 'fast-check';

import { Checklist } from './Checklist';

const IDS = ['a', 'b', 'c', 'd'];
const OPTIONS = IDS.map((id) => ({ id, title: `Option ${id}`, subtitle: '', leading: null }));

test('toggling an option twice restores the selection and its order', async () => {
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(IDS), fc.constantFrom(...IDS), async (initialIds, id) => {
      const onChange = jest.fn();
      const props = { label: 'Options', options: OPTIONS, onChange };
      render(<Checklist {...props} selectedIds={initialIds} />);

      await userEvent.press(screen.getByText(`Option ${id}`));
      screen.rerender(<Checklist {...props} selectedIds={onChange.mock.lastCall[0]} />);
      await userEvent.press(screen.getByText(`Option ${id}`));

      expect(onChange).toHaveBeenLastCalledWith(initialIds);
    }),
    { seed: 1, numRuns: 10 },
  );
});
