import { ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { MAX_MESSAGE_LENGTH } from '../../constants/messages.js';
import { useAction } from '../../hooks/useAction.js';
import { useCooldown } from '../../hooks/useCooldown.js';
import {
  MAX_DISPLAY_FONT_SCALE,
  RADIUS,
  SIZES,
  SPACING,
  TEXT_STYLES,
  useAppTheme,
} from '../../theme/index.js';
import ErrorBanner from '../ErrorBanner.js';
import { AppText, Button, IconButton } from '../ui/index.js';

const QUICK_REPLIES = ['Arrived', '5 minutes away', 'Running late'];
const MAX_INPUT_HEIGHT = 104;

/** The text box, under the quick replies or, while it holds a `draft`, under the character count. */
export default function MessageComposer({ label, draft, onChangeDraft, onSend }) {
  const { colors } = useAppTheme();
  const sending = useAction(onSend);
  // Keeps a double tap from sending a quick reply twice.
  const { isCoolingDown, startCooldown } = useCooldown();

  async function sendDraft() {
    if (await sending.runAction(draft.trim())) onChangeDraft('');
  }

  async function sendQuickReply(body) {
    if (await sending.runAction(body)) startCooldown();
  }

  return (
    <>
      <ErrorBanner errorCode={sending.errorCode} />
      {draft ? (
        <AppText
          variant="small"
          color={draft.length < MAX_MESSAGE_LENGTH ? 'onSurfaceVariant' : 'error'}
          align="right"
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        >
          {draft.length}/{MAX_MESSAGE_LENGTH}
        </AppText>
      ) : (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.replies}
          contentContainerStyle={styles.repliesContent}
        >
          {QUICK_REPLIES.map((body) => (
            <Button
              key={body}
              variant="tonal"
              size="small"
              label={body}
              isDisabled={isCoolingDown}
              onPress={() => sendQuickReply(body)}
              style={styles.reply}
            />
          ))}
        </ScrollView>
      )}
      <View style={styles.inputRow}>
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.onSurfaceVariant}
          value={draft}
          onChangeText={onChangeDraft}
          maxLength={MAX_MESSAGE_LENGTH}
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          style={[
            styles.input,
            !draft && styles.emptyInput,
            { color: colors.onSurface, backgroundColor: colors.surface, borderColor: colors.outline },
          ]}
        />
        <IconButton
          variant="primary"
          icon="send"
          label="Send"
          isDisabled={!draft.trim()}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  replies: { marginHorizontal: -SPACING.gutter },
  repliesContent: { flexGrow: 1, gap: 6, paddingHorizontal: SPACING.gutter },
  reply: { flexGrow: 1, paddingHorizontal: SPACING.sm, borderRadius: RADIUS.sheet },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    ...TEXT_STYLES.bodyLarge,
    flex: 1,
    minHeight: SIZES.button,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingTop: 15,
    paddingBottom: 15,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
  emptyInput: { height: SIZES.button },
  sendButton: { width: SIZES.button, height: SIZES.button, borderRadius: RADIUS.button },
});
