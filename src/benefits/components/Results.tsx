import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { BenefitCheck } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PageTitle } from '@/components/PageTitle';
import { Section } from '@/components/Section';

import { getAnswer } from '../answers';
import { openAnswerEditor } from '../navigation';
import type { Questionnaire } from '../questionnaire';
import { AnswerSummary } from './AnswerSummary';
import { BenefitGroups } from './BenefitGroups';

interface ResultsProps {
  questionnaire: Questionnaire;
  check: BenefitCheck;
}

export function Results({ questionnaire, check }: ResultsProps) {
  const { t } = useTranslation('benefits');
  const { items, followUpQuestions, fastTrackQuestion } = check;
  const context = getAnswer(questionnaire.answers, 'subject') ?? undefined;

  if (!check.isCovered) {
    return (
      <EmptyState
        icon="earth"
        title={t('results.notCovered.title')}
        message={t('results.notCovered.message')}
        action={{
          label: t('results.notCovered.action'),
          variant: 'tinted',
          onPress: () => openAnswerEditor('country'),
        }}
      />
    );
  }

  return (
    <>
      <PageTitle title={t('results.title', { count: items.length })}>
        <AnswerSummary questionnaire={questionnaire} />
      </PageTitle>
      {followUpQuestions.length > 0 && (
        <ListCard>
          <ListRow
            title={t('followUps.title')}
            subtitle={t('followUps.subtitle', { count: followUpQuestions.length })}
            leading={<IconTile icon="help" tone="amber" />}
            onPress={() => router.push('/benefits/follow-ups')}
          />
        </ListCard>
      )}
      {items.length === 0 && (
        <EmptyState
          icon="hand-heart-outline"
          title={t('results.empty.title')}
          message={t('results.empty.message')}
        />
      )}
      <BenefitGroups benefits={items} />
      <Section title={t('results.more')}>
        <ListCard>
          <ListRow
            title={t('results.otherSubject.title', { context })}
            subtitle={t('results.otherSubject.subtitle', { context })}
            leading={<IconTile icon="account-multiple-outline" tone="muted" />}
            onPress={() => openAnswerEditor('subject')}
          />
          {fastTrackQuestion && (
            <ListRow
              title={t('results.fastTrack.title')}
              subtitle={t('results.fastTrack.subtitle')}
              leading={<IconTile icon="clock-fast" tone="muted" />}
              onPress={() => openAnswerEditor(fastTrackQuestion.id)}
            />
          )}
        </ListCard>
      </Section>
      <AppText variant="secondary" color="muted">
        {t('results.disclaimer')}
      </AppText>
    </>
  );
}
