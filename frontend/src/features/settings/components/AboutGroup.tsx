import type { ReactElement } from 'react';
import { NavigationRow } from '@/components/ui/ActionRow';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useI18n } from '@/i18n/use-i18n';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { version } from '../../../../package.json';
import { ABOUT_TOPIC_ICONS, ABOUT_TOPICS } from '../utils/about-topics';

export function AboutGroup(): ReactElement {
  const { settings, about } = useI18n().messages;
  const navigation = useRootNavigation();

  return (
    <ListGroup title={settings.about}>
      {ABOUT_TOPICS.map((topic) => (
        <NavigationRow
          key={topic}
          icon={ABOUT_TOPIC_ICONS[topic]}
          title={about.topics[topic]}
          onPress={() => navigation.navigate('About', { topic })}
        />
      ))}
      <ListRow icon="information-circle" title={settings.version}>
        <AppText isSecondary>{version}</AppText>
      </ListRow>
    </ListGroup>
  );
}
