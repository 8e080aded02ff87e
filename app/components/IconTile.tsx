import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/theme';
import Icon, { type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  size?: number;
  isDanger?: boolean;
}

const IconTile: FC<IconTileProps> = ({ name, size = 32, isDanger }) => {
  const palette = usePalette();
  const backgroundColor = isDanger ? palette.dangerTint : palette.tint;

  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon
        name={name}
        size={size / 2 + 1}
        color={isDanger ? 'danger' : 'accent'}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
});

export default IconTile;
