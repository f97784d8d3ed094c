import { useWindowDimensions } from 'react-native';

import ControlPanel from './ControlPanel.js';
import './preview.css';

const MIN_WIDE_WINDOW_WIDTH = 780;

/** Shows the app at a phone's size beside the control panel. A narrow window shows only the app. */
export default function PreviewFrame({ device, children }) {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;

  return (
    <div className={isWide ? 'preview preview-wide' : 'preview'}>
      <div className="phone">{children}</div>
      {isWide && <ControlPanel device={device} />}
    </div>
  );
}
