import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Card from '../components/Card';
import IconTile from '../components/IconTile';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScrollArea from '../components/ScrollArea';

const SECTIONS = [
  { name: 'voice', icon: 'mic' },
  { name: 'aiService', icon: 'chatbubbles' },
  { name: 'stored', icon: 'lock-closed' },
  { name: 'identity', icon: 'phone-portrait' },
  { name: 'control', icon: 'hand-left' },
] as const;

const PrivacyScreen: FC = () => {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('privacy.title')} />
      <ScrollArea>
        {SECTIONS.map(({ name, icon }) => (
          <Card key={name} style={styles.card}>
            <View style={styles.titleRow}>
              <IconTile name={icon} />
              <AppText role="heading" weight="semiBold" style={styles.title}>
                {t(`privacy.${name}.title`)}
              </AppText>
            </View>
            <AppText color="secondaryText">{t(`privacy.${name}.body`)}</AppText>
          </Card>
        ))}
      </ScrollArea>
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { gap: 8, marginTop: 12 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});

export default PrivacyScreen;
