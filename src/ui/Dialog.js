import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@src/theme/ThemeProvider';
import { radii, spacing } from '@src/theme/metrics';

import { Text } from './Text';

/** A centered question, shown while mounted. `children` are its fields and buttons. */
export function Dialog({ title, message, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = { marginTop: insets.top, marginBottom: insets.bottom };
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={safeArea}
          contentContainerStyle={styles.content}
        >
          <View role="alertdialog" aria-label={title} style={styles.dialog}>
            <Text role="heading" variant="header">
              {title}
            </Text>
            {Boolean(message) && <Text color="secondaryText">{message}</Text>}
            <View style={styles.actions}>{children}</View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
}));
