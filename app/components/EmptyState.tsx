import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconTile from './IconTile';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  body: string;
}

const EmptyState: FC<PropsWithChildren<EmptyStateProps>> = ({
  icon,
  title,
  body,
  children,
}) => (
  <View style={styles.container}>
    <IconTile name={icon} size={64} />
    <AppText variant="button" isCentered style={styles.title}>
      {title}
    </AppText>
    <AppText color="secondaryText" isCentered style={styles.body}>
      {body}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 20,
  },
  title: { marginTop: 16 },
  body: { marginTop: 6, marginBottom: 16 },
});

export default EmptyState;
