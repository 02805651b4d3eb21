import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { motion } from '@/src/theme';

import { Sheet } from './Sheet';

function NestedSheets({ isParentVisible, isChildVisible }) {
  return (
    <Sheet visible={isParentVisible} title="Parent" onClose={jest.fn()}>
      <Sheet visible={isChildVisible} title="Child" onClose={jest.fn()}>
        {null}
      </Sheet>
    </Sheet>
  );
}

async function finishExitAnimation() {
  await act(() => jest.advanceTimersByTimeAsync(motion.normal));
}

const getModalCount = () => screen.UNSAFE_queryAllByType(Modal).length;

beforeEach(() => jest.useFakeTimers());

test.each([true, false])(
  'a closing sheet unmounts after its child with isChildVisible=%s',
  async (isChildVisible) => {
    render(<NestedSheets isParentVisible isChildVisible />);

    screen.rerender(<NestedSheets isParentVisible={false} isChildVisible={isChildVisible} />);

    await finishExitAnimation();
    expect(getModalCount()).toBe(1);
    await finishExitAnimation();
    expect(getModalCount()).toBe(0);
  },
);

test('Android back closes the sheet', async () => {
  const onClose = jest.fn();
  render(
    <Sheet visible title="Assign" onClose={onClose}>
      {null}
    </Sheet>,
  );

  fireEvent(await screen.findByLabelText('Assign'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});
