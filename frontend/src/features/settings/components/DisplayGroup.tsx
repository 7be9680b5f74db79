import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useI18n } from '@/i18n/use-i18n';
import { useSetting } from '../hooks/use-setting';

export function DisplayGroup(): ReactElement {
  const { settings, common } = useI18n().messages;
  const [theme, setTheme] = useSetting('theme');
  const [language, setLanguage] = useSetting('language');

  return (
    <ListGroup title={settings.display}>
      <ListRow icon="contrast" title={settings.theme} body={settings.themeDetail} isStacked>
        <SegmentedControl
          label={settings.theme}
          options={settings.themes}
          value={theme}
          onChange={setTheme}
        />
      </ListRow>
      <ListRow icon="language" title={settings.language} isStacked>
        <SegmentedControl
          label={settings.language}
          options={settings.languages}
          value={language}
          onChange={setLanguage}
        />
      </ListRow>
      <ListRow icon="resize" title={settings.units}>
        <AppText isSecondary>{common.kmh}</AppText>
      </ListRow>
    </ListGroup>
  );
}
