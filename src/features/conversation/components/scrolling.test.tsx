import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { renderConversation } from '@/test/render-conversation';
import { buildTextEntry } from '@/test/timeline-factories';

const WIDTH = 390;
const LIST_HEIGHT = 700;
const CONTENT_HEIGHT = 5000;

function scrollTimeline(distanceToEnd) {
  fireEvent.scroll(screen.getByTestId('timeline'), {
    nativeEvent: {
      contentOffset: { x: 0, y: CONTENT_HEIGHT - LIST_HEIGHT - distanceToEnd },
      contentSize: { width: WIDTH, height: CONTENT_HEIGHT },
      layoutMeasurement: { width: WIDTH, height: LIST_HEIGHT },
    },
  });
}

test.each([
  [0, 1],
  [40, 0],
])(
  'content that grows at a distance of %i from the end causes %i scrolls',
  async (distance, expectedCount) => {
    await renderConversation({ entries: [buildTextEntry('Can you come today?')] });
    scrollTimeline(distance);
    ScrollView.prototype.scrollToEnd.mockClear();

    fireEvent(screen.getByTestId('timeline'), 'contentSizeChange', WIDTH, CONTENT_HEIGHT + 300);

    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(expectedCount);
  },
);
