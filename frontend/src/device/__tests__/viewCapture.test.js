import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { captureViewAsPng } from '../viewCapture.js';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('captures a view of 360 x 480 points as 540 x 720 pixels on a screen with pixel ratio 3', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  const viewRef = { current: { getBoundingClientRect: () => ({ width: 360, height: 480 }) } };

  await captureViewAsPng(viewRef);

  const expectedSize = Platform.select({
    android: { width: 540, height: 720 },
    ios: { width: 540 / 3, height: 720 / 3 },
  });
  expect(captureRef).toHaveBeenCalledWith(viewRef, { format: 'png', result: 'tmpfile', ...expectedSize });
});
