import { DRIVER_LIMITS_KMH, VEHICLE_CLASSES, type VehicleClass } from '@tratta/core';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/ui/BackHeader';
import { LimitSign } from '@/components/ui/LimitSign';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Touchable } from '@/components/ui/Touchable';
import { useI18n } from '@/i18n/use-i18n';
import { SettingsErrorNotice } from '../components/SettingsErrorNotice';
import { useSetting } from '../hooks/use-setting';

function VehicleOption({ vehicleClass }: { vehicleClass: VehicleClass }): ReactElement {
  const { title, body } = useI18n().messages.settings.vehicleClasses[vehicleClass];
  const [selectedClass, setSelectedClass] = useSetting('vehicleClass');
  const isSelected = vehicleClass === selectedClass;

  return (
    <Touchable
      role="radio"
      label={title}
      accessibilityHint={body}
      aria-checked={isSelected}
      onPress={() => setSelectedClass(vehicleClass)}
    >
      <ListRow icon={isSelected ? 'checkmark-circle' : 'ellipse-outline'} title={title} body={body}>
        {vehicleClass !== 'car' && (
          <LimitSign limitKmh={DRIVER_LIMITS_KMH[vehicleClass]} size={42} />
        )}
      </ListRow>
    </Touchable>
  );
}

export function VehicleScreen(): ReactElement {
  const { settings, common } = useI18n().messages;
  const [isNewDriver, setNewDriver] = useSetting('isNewDriver');

  return (
    <ScrollScreen header={<BackHeader title={settings.vehicleAndLicence} />}>
      <SettingsErrorNotice />
      <ListGroup title={settings.vehicle}>
        {VEHICLE_CLASSES.map((vehicleClass) => (
          <VehicleOption key={vehicleClass} vehicleClass={vehicleClass} />
        ))}
      </ListGroup>
      <ListGroup title={settings.licence}>
        <SwitchRow
          icon="id-card"
          title={settings.newDriver.title}
          body={`${settings.newDriver.body}: ${DRIVER_LIMITS_KMH.newDriver}\u00a0${common.kmh}`}
          value={isNewDriver}
          onChange={setNewDriver}
        />
      </ListGroup>
      <Notice
        icon="information-circle-outline"
        title={settings.signsFirst}
        body={settings.formatLowestLimit(DRIVER_LIMITS_KMH.rain)}
      />
    </ScrollScreen>
  );
}
