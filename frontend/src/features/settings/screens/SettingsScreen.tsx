import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useI18n } from '@/i18n/use-i18n';
import type { TabParams } from '@/navigation/routes';
import { AboutGroup } from '../components/AboutGroup';
import { AlertsGroup } from '../components/AlertsGroup';
import { DatabaseGroup } from '../components/DatabaseGroup';
import { DisplayGroup } from '../components/DisplayGroup';
import { PremiumAndRecordsGroup } from '../components/PremiumAndRecordsGroup';
import { SettingsErrorNotice } from '../components/SettingsErrorNotice';

export function SettingsScreen({
  route,
}: BottomTabScreenProps<TabParams, 'Settings'>): ReactElement {
  const { messages } = useI18n();
  return (
    <ScrollScreen>
      <AppText role="heading" variant="title">
        {messages.common.tabs.Settings}
      </AppText>
      <SettingsErrorNotice />
      <AlertsGroup />
      <DisplayGroup />
      <DatabaseGroup />
      <PremiumAndRecordsGroup hasDeletedRecords={route.params?.hasDeletedRecords ?? false} />
      <AboutGroup />
      <AppText
        variant="caption"
        isSecondary
        isCentered
      >{`${messages.about.drivingAid.title}. ${messages.about.drivingAid.body}`}</AppText>
    </ScrollScreen>
  );
}
