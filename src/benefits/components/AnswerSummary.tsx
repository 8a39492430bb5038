import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { joinDetails } from '@/i18n/format';
import { sizes, spacing } from '@/theme/tokens';

import { findCountry, type Questionnaire } from '../questionnaire';

/** "England · Age 58 · Off sick", which opens the list of answers. */
export function AnswerSummary({ questionnaire }: { questionnaire: Questionnaire }) {
  const { t } = useTranslation('benefits');
  const { answers } = questionnaire;
  const country = findCountry(questionnaire);
  const situation = answers?.isCarer ? 'carer' : answers?.workStatus;
  const summary = joinDetails(
    country?.regions.find(({ value }) => value === answers?.region)?.label ?? country?.name,
    typeof answers?.age === 'number' ? t('age.summary', { age: answers.age }) : null,
    situation && t(`workStatus.summaries.${situation}`),
  );
  return (
    <Touchable
      aria-label={t('results.changeLabel', { summary })}
      onPress={() => router.push('/benefits/answers')}
      style={styles.summary}
    >
      <AppText color="muted">{summary}</AppText>
      <AppText variant="label" color="accent">
        {t('results.change')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
