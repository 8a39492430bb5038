import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { WrapRow } from '@/components/Layout';
import { showToast } from '@/components/overlays/toast';
import { Section } from '@/components/Section';
import { saveRecord } from '@/db/records';
import { useLocalMutation } from '@/session/localData';
import { usePatient } from '@/session/PatientContext';

import { listTrackerPresets, type TrackerPreset } from '../defaultTrackers';
import type { Tracker } from '../types';

/** Offers each preset that is not among trackers. */
export function PresetsSection({ trackers }: { trackers: Tracker[] }) {
  const { t } = useTranslation('trackers');
  const presets = listTrackerPresets(usePatient().id).filter(
    (preset) => !trackers.some(({ id }) => id === preset.id),
  );
  const mutation = useLocalMutation((store, { id, content }: TrackerPreset) =>
    saveRecord(store, 'trackers', id, content),
  );

  function addPreset(preset: TrackerPreset) {
    mutation.mutate(preset, {
      onSuccess: () => showToast(t('list.switchedOn', { name: preset.content.name })),
    });
  }

  return (
    <Section title={t('list.suggestions')}>
      <Card>
        {presets.length > 0 && (
          <>
            <AppText variant="secondary" color="muted">
              {t('list.suggestionsHint')}
            </AppText>
            <WrapRow>
              {presets.map((preset) => (
                <Chip
                  key={preset.id}
                  icon="plus"
                  label={preset.content.name}
                  onPress={() => addPreset(preset)}
                />
              ))}
            </WrapRow>
          </>
        )}
        <Button
          label={t('list.createOwn')}
          icon="pencil-plus-outline"
          variant="tinted"
          onPress={() => router.push('/trackers/new')}
        />
      </Card>
    </Section>
  );
}
