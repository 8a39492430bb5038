import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { WearableMetric } from '@/api/generated/types.gen';
import { zWearableMetric } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { WrapRow } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { usePatient } from '@/session/PatientContext';
import type { Series } from '@/trackers/chart/series';

import { formatMean } from '../summary';

interface OverlayChipsProps {
  metric: WearableMetric | null;
  onChange(metric: WearableMetric | null): void;
}

export function OverlayChips({ metric, onChange }: OverlayChipsProps) {
  const { t } = useTranslation('history');
  return (
    <WrapRow>
      {zWearableMetric.options.map((option) => (
        <Chip
          key={option}
          role="checkbox"
          tone="blue"
          label={t(`overlay.metrics.${option}`)}
          isSelected={option === metric}
          onPress={() => onChange(option === metric ? null : option)}
        />
      ))}
    </WrapRow>
  );
}

export function OverlayCaption({ metric, series }: { metric: WearableMetric; series: Series }) {
  const { t } = useTranslation('history');
  const { isSelf } = usePatient();
  if (series.points.length === 0) {
    const action = { label: t('overlay.connect'), onPress: () => router.push('/connections') };
    return (
      <Notice
        tone="blue"
        icon="watch-variant"
        message={t('overlay.empty')}
        action={isSelf ? action : undefined}
      />
    );
  }
  const average = formatMean(series.points.map(({ value }) => value));
  return (
    <AppText variant="secondary" color="muted">
      {t(`overlay.captions.${metric}`, { average })}
    </AppText>
  );
}
