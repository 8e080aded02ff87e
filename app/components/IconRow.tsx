import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING } from '../context/theme';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconTile from './IconTile';

export interface IconRowProps {
  icon: IconName;
  label: string;
  value?: string;
  isDanger?: boolean;
}

/** A row of a card. `children` is its trailing accessory. */
const IconRow: FC<PropsWithChildren<IconRowProps>> = ({
  icon,
  label,
  value,
  isDanger,
  children,
}) => (
  <View style={styles.row}>
    <IconTile name={icon} isDanger={isDanger} />
    <View style={styles.texts}>
      <AppText
        color={isDanger ? 'danger' : 'text'}
        weight={isDanger ? 'semiBold' : 'regular'}
        style={styles.text}
      >
        {label}
      </AppText>
      {value !== undefined && (
        <AppText variant="detail" color="secondaryText" style={styles.text}>
          {value}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  text: { flexShrink: 1 },
});

export default IconRow;
