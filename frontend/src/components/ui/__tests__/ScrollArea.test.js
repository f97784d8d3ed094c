import { fireEvent, render, screen } from '@testing-library/react-native';

import ScrollArea from '../ScrollArea.js';

const VIEWPORT_HEIGHT = 400;

test.each([
  [400, 0, []],
  [900, 0, ['bottom-edge']],
  [900, 250, ['top-edge', 'bottom-edge']],
  [900, 500, ['top-edge']],
])('marks content of height %i at offset %i with %j', async (contentHeight, offset, expectedEdges) => {
  await render(<ScrollArea testID="scroll-view" />);
  const scrollView = screen.getByTestId('scroll-view');

  await fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  await fireEvent(scrollView, 'contentSizeChange', 390, contentHeight);
  await fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: offset } } });

  expect(screen.queryAllByTestId(/-edge$/).map((edge) => edge.props.testID)).toEqual(expectedEdges);
});
