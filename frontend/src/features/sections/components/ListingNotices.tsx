import type { Section } from '@tratta/core';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useI18n } from '@/i18n/use-i18n';

/** `section` is `null` when it is no longer listed. */
export function ListingNotices({ section }: { section: Section | null }): ReactElement {
  const { sections, common } = useI18n().messages;

  if (!section)
    return (
      <Notice
        icon="remove-circle-outline"
        tone="amber"
        title={sections.delisted}
        body={sections.delistedDetail}
      />
    );

  return (
    <>
      {!section.active && (
        <Notice
          icon="remove-circle-outline"
          tone="amber"
          title={sections.inactive}
          body={sections.inactiveDetail}
        />
      )}
      {section.positionUnverified && (
        <Notice
          icon="help-circle-outline"
          tone="amber"
          title={common.positionUnverified}
          body={common.positionUnverifiedDetail}
        />
      )}
      {section.lengthUncertain && (
        <Notice
          icon="help-circle-outline"
          tone="amber"
          title={common.lengthUncertain}
          body={common.lengthUncertainDetail}
        />
      )}
    </>
  );
}
