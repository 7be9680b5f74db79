import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BackHeader } from '@/components/ui/BackHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { NoteEditor } from '@/features/records/components/NoteEditor';
import { RecordSwitches } from '@/features/records/components/RecordSwitches';
import { useKeyboardScroll } from '@/hooks/use-keyboard-scroll';
import { useI18n } from '@/i18n/use-i18n';
import type { RootScreenProps } from '@/navigation/routes';
import { ListingNotices } from '../components/ListingNotices';
import { RouteCard } from '../components/RouteCard';
import { SectionFields } from '../components/SectionFields';
import { SectionSummary } from '../components/SectionSummary';
import { useSections } from '../hooks/use-sections';

export function SectionDetailScreen({
  route: { params: identity },
}: RootScreenProps<'SectionDetail'>): ReactElement {
  const { messages } = useI18n();
  const section = useSections().find(({ id }) => id === identity.id) ?? null;
  const { scrollRef, handleScrollLayout, handleTargetLayout } = useKeyboardScroll();
  const direction = messages.common.formatDirection(identity.direction);

  return (
    <ScrollScreen
      header={<BackHeader title={messages.sections.detailTitle} />}
      scrollRef={scrollRef}
      onScrollLayout={handleScrollLayout}
    >
      <SectionSummary
        section={section ?? identity}
        caption={section?.active ? `${direction} · ${messages.sections.listed}` : direction}
        badgeSize={52}
        titleVariant="subheading"
      />
      <ListingNotices section={section} />
      {section && <RouteCard section={section} />}
      <RecordSwitches section={identity} />
      <View onLayout={handleTargetLayout}>
        <NoteEditor section={identity} />
      </View>
      {section && <SectionFields section={section} />}
    </ScrollScreen>
  );
}
