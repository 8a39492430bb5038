import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';

import type { FirstSteps } from './firstSteps';

const STEPS = [
  { name: 'medication', icon: 'pill', tone: 'plum', href: '/medications/new' },
  { name: 'appointment', icon: 'calendar-outline', tone: 'blue', href: '/appointments/new' },
  { name: 'careTeam', icon: 'phone-outline', tone: 'red', href: '/help/edit' },
] as const;

export function FirstStepsSection({ steps, onHide }: { steps: FirstSteps; onHide(): void }) {
  const { t } = useTranslation('home');
  return (
    <Section title={t('firstSteps.title')}>
      <ListCard>
        {STEPS.filter(({ name }) => !steps[name]).map(({ name, icon, tone, href }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`firstSteps.${name}.title`)}
            subtitle={t(`firstSteps.${name}.description`)}
            onPress={() => router.push(href)}
          />
        ))}
        <Button
          label={t('firstSteps.hide')}
          variant="plain"
          tone="muted"
          isCompact
          onPress={onHide}
        />
      </ListCard>
    </Section>
  );
}
