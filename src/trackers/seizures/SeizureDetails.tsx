import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';

import { formatSeizureDuration } from '../format';
import type { Entry } from '../types';

export function SeizureDetails({ entry }: { entry: Entry }) {
  const { t } = useTranslation(['trackers', 'common']);
  const { seizureDurationSec, seizureType } = entry;
  const notRecorded = t('entry.notRecorded');

  function formatAnswer(answer: boolean | null): string {
    if (answer === null) return notRecorded;
    return answer ? t('common:yes') : t('common:no');
  }

  return (
    <ListCard>
      <DetailRow
        label={t('seizure.length')}
        value={seizureDurationSec ? formatSeizureDuration(seizureDurationSec) : notRecorded}
      />
      <DetailRow
        label={t('seizure.type')}
        value={seizureType ? t(`seizure.types.${seizureType}.label`) : notRecorded}
      />
      <DetailRow label={t('seizure.witnessed')} value={formatAnswer(entry.witnessed)} />
      <DetailRow label={t('seizure.rescue')} value={formatAnswer(entry.rescueMedicationGiven)} />
    </ListCard>
  );
}
