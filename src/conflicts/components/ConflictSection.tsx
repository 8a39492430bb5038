import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { useLocalMutation } from '@/session/localData';

import { type Conflict, resolveConflict } from '../repository';
import { VersionCard } from './VersionCard';

export function ConflictSection({ conflict: { copy, current, other } }: { conflict: Conflict }) {
  const { t } = useTranslation('conflicts');
  const resolution = useLocalMutation((store, kept: 'current' | 'other') =>
    resolveConflict(store, copy, kept),
  );
  return (
    <Section title={t(`tables.${copy.recordTable}`)}>
      <AppText color="muted">{t('explanation')}</AppText>
      <VersionCard title={t('current')} version={current} comparedVersion={other}>
        <Button
          label={t('keep')}
          accessibilityLabel={t('keepCurrent')}
          variant="tinted"
          onPress={() => resolution.mutate('current')}
        />
      </VersionCard>
      <VersionCard title={t('other')} version={other} comparedVersion={current}>
        <Button
          label={t('keep')}
          accessibilityLabel={t('keepOther')}
          variant="tinted"
          onPress={() => resolution.mutate('other')}
        />
      </VersionCard>
    </Section>
  );
}
