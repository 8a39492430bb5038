import { useTranslation } from 'react-i18next';

import type { BenefitResult } from '@/api/generated/types.gen';
import { Column } from '@/components/Layout';
import { Section } from '@/components/Section';

import { BenefitCard } from './BenefitCard';

/** One section a category, in the order of benefits. */
export function BenefitGroups({ benefits }: { benefits: BenefitResult[] }) {
  const { t } = useTranslation('benefits');
  const categories = [...new Set(benefits.map((benefit) => benefit.category))];
  return categories.map((category) => (
    <Section key={category} title={t(`categories.${category}`)}>
      <Column role="list">
        {benefits
          .filter((benefit) => benefit.category === category)
          .map((benefit) => (
            <BenefitCard key={benefit.id} benefit={benefit} />
          ))}
      </Column>
    </Section>
  ));
}
