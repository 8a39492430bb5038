import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BenefitResult } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card, ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { WrapRow } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { PageTitle } from '@/components/PageTitle';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { formatDate } from '@/i18n/format';
import { spacing } from '@/theme/tokens';

import { AddQuestionButton } from '../components/AddQuestionButton';
import { BenefitsLoader } from '../components/BenefitsLoader';
import { ComparisonSection } from '../components/ComparisonSection';
import { GuidanceLink } from '../components/GuidanceLink';
import { returnToResults } from '../navigation';

export function BenefitScreen({ benefitId }: { benefitId: string }) {
  return (
    <BenefitsLoader>
      {({ check }) => {
        const benefit = check?.items.find(({ id }) => id === benefitId);
        return benefit ? <BenefitDetails benefit={benefit} /> : <UnlistedBenefit />;
      }}
    </BenefitsLoader>
  );
}

function BenefitDetails({ benefit }: { benefit: BenefitResult }) {
  const { t } = useTranslation('benefits');
  return (
    <Screen
      header={<StackHeader title={t('detail.title')} />}
      footer={<AddQuestionButton benefit={benefit} />}
    >
      <WrapRow>
        <Badge label={t(`categories.${benefit.category}`)} />
        {!benefit.isMeansTested && <Badge tone="green" label={t('detail.notMeansTested')} />}
      </WrapRow>
      <PageTitle title={benefit.name} subtitle={benefit.description} />
      {benefit.amount !== null && (
        <Notice icon="cash-multiple" title={t('detail.amount')} message={benefit.amount} />
      )}
      <ComparisonSection benefit={benefit} />
      <Section title={t('detail.conditions')}>
        <ListCard>
          {benefit.conditions.map((condition) => (
            <AppText key={condition} style={styles.condition}>
              {condition}
            </AppText>
          ))}
        </ListCard>
      </Section>
      <Section title={t('detail.howToClaim')}>
        <Card>
          <AppText selectable>{benefit.howToClaim}</AppText>
          <GuidanceLink benefit={benefit} />
        </Card>
      </Section>
      <AppText variant="secondary" color="muted">
        {t('detail.footnote', { date: formatDate(benefit.checkedOn) })}
      </AppText>
    </Screen>
  );
}

function UnlistedBenefit() {
  const { t } = useTranslation('benefits');
  return (
    <Screen header={<StackHeader title={t('detail.title')} />}>
      <EmptyState
        icon="playlist-check"
        tone="muted"
        title={t('detail.removed.title')}
        message={t('detail.removed.message')}
        action={{ label: t('showResults'), variant: 'tinted', onPress: returnToResults }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  condition: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
