import { ActivityIndicator } from 'react-native';

import { useAppTheme } from '../../theme/index.js';
import AppText from './AppText.js';
import CenteredArea from './CenteredArea.js';

/** Fills an area while its content loads. */
export default function LoadingState({ label }) {
  const { colors } = useAppTheme();

  return (
    <CenteredArea aria-busy>
      <ActivityIndicator size="large" color={colors.primary} />
      <AppText color="onSurfaceVariant" align="center">
        {label}
      </AppText>
    </CenteredArea>
  );
}
