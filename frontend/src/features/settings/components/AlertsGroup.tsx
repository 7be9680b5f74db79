import type { ReactElement } from 'react';
import { NavigationRow } from '@/components/ui/ActionRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useI18n } from '@/i18n/use-i18n';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { useSetting } from '../hooks/use-setting';
import { MarginRow } from './MarginRow';
import { VoiceTestRow } from './VoiceTestRow';

export function AlertsGroup(): ReactElement {
  const { settings } = useI18n().messages;
  const navigation = useRootNavigation();
  const [voiceOn, setVoiceOn] = useSetting('voiceOn');
  const [vehicleClass] = useSetting('vehicleClass');
  const [isNewDriver] = useSetting('isNewDriver');
  const vehicle = settings.vehicleClasses[vehicleClass].title;

  return (
    <ListGroup title={settings.alerts}>
      <SwitchRow
        icon="volume-high"
        title={settings.voiceAlerts}
        value={voiceOn}
        onChange={setVoiceOn}
      />
      <VoiceTestRow />
      <MarginRow />
      <NavigationRow
        icon="car-sport"
        title={settings.vehicleAndLicence}
        body={isNewDriver ? `${vehicle} · ${settings.newDriver.title}` : vehicle}
        onPress={() => navigation.navigate('Vehicle')}
      />
    </ListGroup>
  );
}
