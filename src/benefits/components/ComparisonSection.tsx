import { useTranslation } from 'react-i18next';

import type { BenefitResult } from '@/api/generated/types.gen';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';

import { openAnswerEditor } from '../navigation';

const TILE_SIZE = 32;

/** The conditions of a benefit that the user's answers meet, and those that are still open. */
export function ComparisonSection({ benefit }: { benefit: BenefitResult }) {
  const { t } = useTranslation('benefits');
  return (
    <Section title={t('detail.comparison')}>
      <ListCard>
        {benefit.metConditions.map((text) => (
          <ListRow
            key={text}
            title={text}
            leading={<IconTile icon="check" tone="green" size={TILE_SIZE} />}
          />
        ))}
        {benefit.openConditions.map(({ text, questionId }) => (
          <ListRow
            key={text}
            title={text}
            subtitle={t(questionId ? 'detail.answerable' : 'detail.open')}
            leading={<IconTile icon="help" tone="amber" size={TILE_SIZE} />}
            onPress={questionId ? () => openAnswerEditor(questionId) : undefined}
          />
        ))}
      </ListCard>
    </Section>
  );
}
