import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, usePalette } from '../../context/theme';
import AppText from '../AppText';
import Icon, { type IconName } from '../Icon';
import Sheet from '../Sheet';
import Touchable from '../Touchable';
import LinkRow from './LinkRow';

interface ChoiceRowProps<Option> {
  icon: IconName;
  label: string;
  options: readonly Option[];
  selectedOption: Option;
  getOptionLabel: (option: Option) => string;
  getOptionDescription?: (option: Option) => string;
  onSelect: (option: Option) => void;
}

/** A row that opens its options in a sheet. */
const ChoiceRow = <Option extends string>({
  icon,
  label,
  options,
  selectedOption,
  getOptionLabel,
  getOptionDescription,
  onSelect,
}: ChoiceRowProps<Option>): ReactElement => {
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Option): void {
    setIsOpen(false);
    if (option !== selectedOption) {
      onSelect(option);
    }
  }

  return (
    <>
      <LinkRow
        icon={icon}
        label={label}
        value={getOptionLabel(selectedOption)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={label}>
          {options.map(option => {
            const isSelected = option === selectedOption;
            return (
              <Touchable
                key={option}
                role="radio"
                aria-checked={isSelected}
                onPress={() => selectOption(option)}
                style={[
                  styles.option,
                  isSelected && { backgroundColor: palette.tint },
                ]}
              >
                <View style={styles.texts}>
                  <AppText
                    weight="semiBold"
                    color={isSelected ? 'accent' : 'text'}
                  >
                    {getOptionLabel(option)}
                  </AppText>
                  {getOptionDescription && (
                    <AppText variant="detail" color="secondaryText">
                      {getOptionDescription(option)}
                    </AppText>
                  )}
                </View>
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color={isSelected ? 'accent' : 'controlOutline'}
                />
              </Touchable>
            );
          })}
        </View>
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 14,
    borderRadius: 14,
  },
  texts: { flex: 1 },
});

export default ChoiceRow;
