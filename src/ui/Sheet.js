import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { BackHandler, Platform, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@src/theme/ThemeProvider';
import { SCREEN_PADDING, spacing } from '@src/theme/metrics';

import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_HEIGHT_RATIO = 0.85;

function Backdrop(props) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />;
}

function useAndroidBackButton(onPress) {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}

function OpenSheet({ title, subtitle, hasWheel, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modal = useRef(null);

  useEffect(() => modal.current.present(), []);
  useAndroidBackButton(onClose);

  // The modal also reports the dismissal that follows unmounting. By then its ref is null, and
  // calling onClose could close the sheet that replaced this one.
  function handleDismiss() {
    if (modal.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      stackBehavior="push"
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      enableContentPanningGesture={!hasWheel}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View aria-modal style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" variant="subheading">
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="secondary" color="secondaryText">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton icon="close" label="Close" color="secondaryText" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet as tall as its children. They render in a portal above the navigator, so they
 * navigate with expo-router's `router` object and not with its React hooks.
 * With `hasWheel`, a drag on the content turns the native picker wheel and does not move the sheet.
 */
export function Sheet({ isOpen, ...props }) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  background: { backgroundColor: colors.background, borderWidth: 1, borderColor: colors.border },
  handle: { backgroundColor: colors.strongBorder },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_PADDING },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  titles: { flex: 1 },
}));
