import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '@/components/ui/BackHeader';
import { Card } from '@/components/ui/Card';
import { FeatureList } from '@/components/ui/FeatureList';
import { IconTile } from '@/components/ui/IconTile';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useI18n } from '@/i18n/use-i18n';
import type { RootScreenProps } from '@/navigation/routes';
import { SPACING } from '@/theme/tokens';
import { ABOUT_TOPIC_ICONS, getAboutItems } from '../utils/about-topics';

export function AboutScreen({ route }: RootScreenProps<'About'>): ReactElement {
  const { about } = useI18n().messages;
  const { topic } = route.params;

  return (
    <ScrollScreen header={<BackHeader title={about.topics[topic]} />}>
      <View style={styles.illustration}>
        <IconTile icon={ABOUT_TOPIC_ICONS[topic]} />
      </View>
      <Card style={styles.card}>
        <FeatureList items={getAboutItems(topic, about)} />
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', paddingVertical: SPACING.medium },
  card: { padding: SPACING.gutter },
});
