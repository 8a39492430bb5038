import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';

export function NotesSection({ title, notes }: { title?: string; notes: string | null }) {
  const { t } = useTranslation();
  if (!notes) return null;
  return (
    <Section title={title ?? t('notes')}>
      <Card>
        <AppText selectable>{notes}</AppText>
      </Card>
    </Section>
  );
}
