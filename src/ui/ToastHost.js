import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { spacing } from '@src/theme/metrics';

import { Notice } from './Notice';

function renderToast({ text1, isVisible }, tone, icon) {
  return isVisible && <Notice tone={tone} icon={icon} message={text1} style={styles.toast} />;
}

const TOAST_CONFIG = {
  success: (toast) => renderToast(toast, 'success', 'checkmark-circle'),
  error: (toast) => renderToast(toast, 'accent', 'alert-circle'),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: { width: '92%', minHeight: 48 },
});
