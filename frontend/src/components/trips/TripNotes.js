import { useState } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '../ui/index.js';

const MAX_UNCOLLAPSED_LENGTH = 120;
const MAX_UNCOLLAPSED_LINE_COUNT = 3;
const COLLAPSED_LINE_COUNT = 2;

/** Dispatch's notes. Long ones start collapsed, so that they do not push controls off the screen. */
export default function TripNotes({ notes }) {
  const [isExpanded, setIsExpanded] = useState(false);

  if (!notes) return null;

  const isShort =
    notes.length <= MAX_UNCOLLAPSED_LENGTH && notes.split('\n').length <= MAX_UNCOLLAPSED_LINE_COUNT;
  if (isShort) return <AppText>{notes}</AppText>;

  return (
    <TouchableRipple role="button" aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <View>
        <AppText numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>{notes}</AppText>
        <AppText variant="bodyStrong" color="primary">
          {isExpanded ? 'Show less' : 'Read all notes'}
        </AppText>
      </View>
    </TouchableRipple>
  );
}
