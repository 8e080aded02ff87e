import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { PAGE_MARGIN, TOAST_SHADOW } from '../context/theme';
import Notice from './Notice';

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const renderToast: ToastConfig[string] = ({ type, text1 = '', isVisible }) =>
  isVisible && (
    <Notice
      icon={type === 'error' ? 'alert-circle' : 'checkmark-circle'}
      title={text1}
      isDanger={type === 'error'}
      style={styles.toast}
    />
  );

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

/** Clears the tab bar and Start. */
const BOTTOM_OFFSET = 150;

const ToastHost: FC = () => (
  <Toast
    config={TOAST_CONFIG}
    position="bottom"
    bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
  />
);

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: PAGE_MARGIN,
    boxShadow: TOAST_SHADOW,
  },
});

export default ToastHost;
