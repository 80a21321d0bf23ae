import { useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { createThemedStyles } from '@src/theme/ThemeProvider';
import { radii, spacing } from '@src/theme/metrics';

import { Text } from './Text';

/**
 * On iOS a Modal is a view controller. UIKit drops its presentation while another is being
 * dismissed, and leaves a parent on screen that closes together with its child. An overlay is a
 * plain view above the window, so it can open and close at any time.
 */
function IosOverlay({ children }) {
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}

function Overlay({ onRequestClose, children }) {
  if (Platform.OS === 'ios') return <IosOverlay>{children}</IosOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

/** A centered question, shown while mounted. `children` are its fields and buttons. */
export function Dialog({ title, message, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = { marginTop: insets.top, marginBottom: insets.bottom };
  return (
    <Overlay onRequestClose={onClose}>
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
    </Overlay>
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
