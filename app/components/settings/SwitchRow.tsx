import type { FC } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { CARD_PADDING, usePalette } from '../../context/theme';
import type { IconName } from '../Icon';
import IconRow from '../IconRow';

interface SwitchRowProps {
  icon: IconName;
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The label also toggles, because a native switch is under 44 points tall. */
const SwitchRow: FC<SwitchRowProps> = ({
  icon,
  label,
  isChecked,
  onChange,
}) => {
  const palette = usePalette();

  return (
    <View style={styles.row}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isChecked)}
        style={styles.label}
      >
        <IconRow icon={icon} label={label} />
      </Pressable>
      <View>
        <Switch
          accessibilityLabel={label}
          value={isChecked}
          onValueChange={onChange}
          thumbColor={palette.onButton}
          trackColor={{ true: palette.button, false: palette.controlOutline }}
          ios_backgroundColor={palette.controlOutline}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: CARD_PADDING,
  },
  label: { flex: 1 },
});

export default SwitchRow;
