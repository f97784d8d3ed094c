import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useForm } from 'react-hook-form';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AuthSubmitButton from '../../components/auth/AuthSubmitButton.js';
import SignInHeader from '../../components/auth/SignInHeader.js';
import UsernameField from '../../components/auth/UsernameField.js';
import ScreenBody from '../../components/ScreenBody.js';
import { AppText, Button, TextField } from '../../components/ui/index.js';
import { ROUTES } from '../../constants/routes.js';
import { useAction } from '../../hooks/useAction.js';
import { useAuth } from '../../hooks/useAuth.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { useServices } from '../../hooks/useServices.js';
import { RADIUS, SPACING, useAppTheme } from '../../theme/index.js';

const SIGN_OUT_ERROR_CODES = { inactive: 'account-inactive', expired: 'invalid-token' };

export default function SignInScreen({ navigation, route }) {
  const { auth } = useServices();
  const { signOutReason } = useAuth();
  const { isOffline } = useConnectivity();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const signIn = useAction(auth.signIn);
  // A password reset returns here with its `username`.
  const { control, getValues, handleSubmit, setFocus } = useForm({
    values: { username: route.params?.username ?? '', password: '' },
  });
  const submitForm = handleSubmit((credentials) => signIn.runAction(credentials));

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { backgroundColor: colors.brand }]}>
      {isFocused && <StatusBar style="light" />}
      <SignInHeader />
      <View style={[styles.panel, { backgroundColor: colors.background }]}>
        <ScreenBody contentStyle={{ paddingTop: SPACING.lg, paddingBottom: insets.bottom + SPACING.md }}>
          <UsernameField
            control={control}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <TextField
            isPassword
            control={control}
            name="password"
            label="Password"
            rules={{ required: 'Enter your password.' }}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={isOffline ? undefined : submitForm}
          />
          <AuthSubmitButton
            label="Sign in"
            errorCode={signIn.errorCode ?? SIGN_OUT_ERROR_CODES[signOutReason]}
            isLoading={signIn.isPending}
            onPress={submitForm}
            style={styles.submitButton}
          />
          <Button
            variant="text"
            size="small"
            label="Forgot password?"
            onPress={() => navigation.navigate(ROUTES.FORGOT_PASSWORD, { username: getValues('username') })}
          />
          <AppText variant="caption" color="onSurfaceVariant" align="center" style={styles.footnote}>
            Accounts are issued by dispatch.
          </AppText>
        </ScreenBody>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  submitButton: { marginTop: SPACING.sm },
  footnote: { marginTop: 'auto' },
});
