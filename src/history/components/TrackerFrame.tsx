import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { QueryState } from '@/components/states';
import { useRecord } from '@/session/localData';
import { LogEntryButton } from '@/trackers/components/LogEntryButton';
import type { Tracker } from '@/trackers/types';

interface TrackerFrameProps {
  trackerId: string;
  children(tracker: Tracker): ReactNode;
}

/** Loads a tracker, and shows children under its name. */
export function TrackerFrame({ trackerId, children }: TrackerFrameProps) {
  const { t } = useTranslation('history');
  const query = useRecord('trackers', trackerId);
  const tracker = query.data;
  if (!tracker) {
    return (
      <Screen header={<StackHeader title={t('title')} />}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  return (
    <ScreenFrame
      header={
        <StackHeader title={tracker.name}>
          <LogEntryButton tracker={tracker} />
        </StackHeader>
      }
    >
      {children(tracker)}
    </ScreenFrame>
  );
}
