import { useEffect, useRef, type FC, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionSheet, {
  ScrollView,
  type ActionSheetRef,
} from 'react-native-actions-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN, usePalette } from '../context/theme';
import { useIsMotionEnabled } from '../hooks/useIsMotionEnabled';
import AppText from './AppText';
import DoubleTapGuard from './DoubleTapGuard';
import type { IconName } from './Icon';
import IconTile from './IconTile';

export interface SheetProps {
  isOpen: boolean;
  /** Must set `isOpen` to false. Also called after a swipe, a backdrop tap or Android's back. */
  onClose: () => void;
  title: string;
  body?: string;
  icon?: IconName;
  isDanger?: boolean;
}

const Sheet: FC<PropsWithChildren<SheetProps>> = ({
  isOpen,
  onClose,
  title,
  body,
  icon,
  isDanger,
  children,
}) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isMotionEnabled = useIsMotionEnabled();
  const sheetRef = useRef<ActionSheetRef>(null);

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.show();
    } else if (sheetRef.current?.isOpen()) {
      sheetRef.current.hide();
    }
  }, [isOpen]);

  return (
    <View style={styles.wrapper}>
      <ActionSheet
        ref={sheetRef}
        aria-label={title}
        gestureEnabled
        animated={isMotionEnabled}
        safeAreaInsets={insets}
        defaultOverlayOpacity={0.45}
        backdropProps={{ role: 'button', 'aria-label': t('common.close') }}
        containerStyle={{ ...styles.container, backgroundColor: palette.card }}
        indicatorStyle={{
          ...styles.indicator,
          backgroundColor: palette.border,
        }}
        onClose={onClose}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.intro}>
            {icon && <IconTile name={icon} size={60} isDanger={isDanger} />}
            <AppText role="heading" variant="heading" isCentered>
              {title}
            </AppText>
            {body !== undefined && (
              <AppText color="secondaryText" isCentered>
                {body}
              </AppText>
            )}
          </View>
          <DoubleTapGuard style={styles.controls}>{children}</DoubleTapGuard>
        </ScrollView>
      </ActionSheet>
    </View>
  );
};

const styles = StyleSheet.create({
  // On Android's New Architecture, the sheet collapses unless its parent is full width.
  wrapper: { width: '100%' },
  container: { borderTopLeftRadius: 26, borderTopRightRadius: 26 },
  indicator: { width: 40, height: 5, marginTop: 12 },
  content: { gap: 8, padding: PAGE_MARGIN, paddingTop: 14 },
  controls: { gap: 8 },
  intro: { alignItems: 'center', gap: 12, marginBottom: 10 },
});

export default Sheet;
