import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '../../constants/routes.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/index.js';
import { getErrorText } from '../../utils/errorText.js';
import { AppText, Button, Card } from '../ui/index.js';
import UpdateRow from './UpdateRow.js';

/** A failed update with its reason, Retry and Dismiss. */
export default function FailedUpdateCard({ update }) {
  const navigation = useNavigation();
  const { sync } = useServices();
  const retry = useAction(() => sync.retryUpdate(update.key));

  return (
    <Card isPadded={false}>
      <UpdateRow update={update} />
      <View style={styles.details}>
        <AppText color="error">{getErrorText(retry.errorCode ?? update.errorCode)}</AppText>
        <View style={styles.actions}>
          {update.type !== 'unreadable' && (
            <Button
              variant="tonal"
              size="small"
              label="Retry"
              isLoading={retry.isPending}
              onPress={retry.runAction}
              style={styles.action}
            />
          )}
          <Button
            variant="danger"
            size="small"
            label="Dismiss"
            onPress={() => navigation.navigate(ROUTES.DISMISS_UPDATE, { update })}
            style={styles.action}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.gap, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
