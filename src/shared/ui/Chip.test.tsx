import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { Chip, ChipRow } from './Chip';

function FilterChips({ selected }) {
  return (
    <ChipRow>
      <Chip label="Voicemail" selected={selected} onPress={jest.fn()} />
    </ChipRow>
  );
}

test('a chip that becomes selected scrolls to the centre of its row', () => {
  const rowWidth = Dimensions.get('window').width;
  const layout = { x: rowWidth - 50, width: 100 };
  render(<FilterChips selected={false} />);
  fireEvent(screen.getByRole('radio'), 'layout', { nativeEvent: { layout } });

  screen.rerender(<FilterChips selected />);

  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ x: rowWidth / 2 }]]);
});
