import { useRegion } from '../../hooks/useRegion.js';
import { formatDayAndTime } from '../../utils/formatDate.js';
import { getUpdateTitle } from '../../utils/updateText.js';
import { IconTile, ListRow } from '../ui/index.js';

const UPDATE_ICONS = {
  shift_start: 'power',
  shift_end: 'power',
  decline: 'close-circle-outline',
  trip_event: 'flag-outline',
  fixes: 'map-marker-outline',
  deletion_request: 'account-remove-outline',
  message: 'message-text-outline',
  signature: 'draw',
  unreadable: 'file-alert-outline',
};

/** A queued update with the time at which it was recorded. */
export default function UpdateRow({ update, hasDivider }) {
  const { timeZone } = useRegion();

  return (
    <ListRow
      accessible
      hasDivider={hasDivider}
      leading={<IconTile icon={UPDATE_ICONS[update.type]} tone={update.isFailed ? 'error' : 'primary'} />}
      title={getUpdateTitle(update)}
      subtitle={update.at && formatDayAndTime(update.at, timeZone)}
    />
  );
}
