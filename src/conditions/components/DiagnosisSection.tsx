import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { formatDate, joinDetails } from '@/i18n/format';
import { useProfile } from '@/profile/useProfile';

/** The diagnosis in the signed-in account's profile, if it has one. */
export function DiagnosisSection() {
  const { t } = useTranslation('conditions');
  const profile = useProfile().data;
  if (!profile?.diagnosisText) return null;
  const { diagnosisText, diagnosisDate, diagnosisCode } = profile;
  return (
    <Section title={t('diagnosis.title')}>
      <ListCard>
        <ListRow
          leading={<IconTile icon="brain" />}
          title={diagnosisText}
          subtitle={joinDetails(
            diagnosisDate && t('diagnosis.date', { date: formatDate(diagnosisDate) }),
            diagnosisCode,
          )}
        />
      </ListCard>
    </Section>
  );
}
