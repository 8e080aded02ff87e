import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CorrectionContent } from '../../contract/session';
import { CARD_PADDING } from '../context/theme';
import AppText from './AppText';
import Card from './Card';
import SectionTitle from './SectionTitle';
import SuggestionText from './SuggestionText';

interface CorrectionSectionProps {
  corrections: CorrectionContent[];
}

const CorrectionSection: FC<CorrectionSectionProps> = ({ corrections }) => {
  const { t } = useTranslation();

  if (corrections.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('summary.corrections')} />
      <Card hasRows>
        {corrections.map(correction => (
          <View key={correction.suggestion} style={styles.row}>
            <AppText variant="caption" color="secondaryText">
              {t('summary.youSaid')}
            </AppText>
            <AppText>{correction.original}</AppText>
            <AppText
              variant="caption"
              color="correction"
              style={styles.suggestionLabel}
            >
              {t('summary.moreNatural')}
            </AppText>
            <SuggestionText correction={correction} />
            <AppText variant="caption" color="secondaryText">
              {correction.note}
            </AppText>
          </View>
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  row: { gap: 1, paddingHorizontal: CARD_PADDING, paddingVertical: 14 },
  suggestionLabel: { marginTop: 6 },
});

export default CorrectionSection;
