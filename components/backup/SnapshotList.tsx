import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { useShowError } from '@/hooks/useToast';
import { joinFacts } from '@/lib/i18n/facts';
import { listSnapshots, type Snapshot } from '@/lib/journal/snapshots';

type Props = { isBusy: boolean; onSelect: (snapshot: Snapshot) => void };

/** Needs no open journal, so the recovery screen can show it. */
export function SnapshotList({ isBusy, onSelect }: Props) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormats();
  const services = useServices();
  const reportError = useEffectEvent(useShowError());
  const [snapshots, setSnapshots] = useState<Snapshot[]>();

  // A restore adds a snapshot and prunes others.
  useEffect(() => {
    if (!isBusy) listSnapshots(services).then(setSnapshots, (error) => reportError(error));
  }, [services, isBusy]);

  return (
    <Section title={t('snapshots.title')} caption={t('snapshots.explanation')}>
      {snapshots?.length === 0 && <Notice message={t('snapshots.empty')} />}
      <RowGroup testID="snapshots">
        {snapshots?.map((snapshot) => (
          <NavigationRow
            key={snapshot.location.name}
            icon="history"
            title={formatTimestamp(snapshot.createdAt)}
            caption={joinFacts(
              t(`snapshots.reasons.${snapshot.reason}`),
              t('common.entryCount', { count: snapshot.entryCount }),
            )}
            disabled={isBusy}
            onPress={() => onSelect(snapshot)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
