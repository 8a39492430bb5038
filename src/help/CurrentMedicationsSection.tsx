import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card, ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { QueryState } from '@/components/states';
import { getToday } from '@/dates/calendar';
import { joinDetails } from '@/i18n/format';
import { describeMedication, getMedicationTitle } from '@/medications/descriptions';
import { listMedicationsFrom } from '@/medications/repository';
import { useLocalQuery } from '@/session/localData';

export function CurrentMedicationsSection() {
  const { t } = useTranslation('help');
  const today = getToday();
  const query = useLocalQuery(['currentMedications', today], async (store) =>
    (await listMedicationsFrom(store, today)).filter((medication) => medication.active),
  );
  return (
    <Section title={t('medications.title')}>
      <QueryState query={query}>
        {(medications) =>
          medications.length > 0 ? (
            <ListCard>
              {medications.map((medication) => (
                <ListRow
                  key={medication.id}
                  leading={<IconTile icon="pill" tone="plum" />}
                  title={getMedicationTitle(medication, today)}
                  subtitle={joinDetails(
                    describeMedication(medication, today),
                    medication.instructions,
                  )}
                />
              ))}
            </ListCard>
          ) : (
            <Card>
              <AppText color="muted">{t('medications.empty')}</AppText>
            </Card>
          )
        }
      </QueryState>
    </Section>
  );
}
