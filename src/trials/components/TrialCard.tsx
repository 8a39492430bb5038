import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TrialOverview } from '@/api/generated/types.gen';
import { zComparisonOutcome } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { WrapRow } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/theme/tokens';

import { describeLocation } from '../descriptions';
import { useSaveToggle } from '../hooks/savedTrials';
import type { Participant } from '../participant';
import { OUTCOME_STYLES } from './outcomeStyles';
import { TrialBadges } from './TrialBadges';

interface TrialCardProps extends Pick<Participant, 'textContext'> {
  trial: TrialOverview;
}

export function TrialCard({ trial, textContext }: TrialCardProps) {
  const { t } = useTranslation('trials');
  const { isSaved, toggleSaved } = useSaveToggle(trial);
  const outcomes = zComparisonOutcome.options.filter((outcome) => trial[`${outcome}Count`] > 0);
  return (
    <View style={styles.container}>
      <Touchable onPress={() => router.push(`/trials/${trial.trialId}`)}>
        <Card style={styles.card}>
          <View style={styles.badges}>
            <TrialBadges trial={trial} />
          </View>
          <AppText variant="label">{trial.title}</AppText>
          <View style={styles.location}>
            <Icon name="map-marker-outline" color="muted" size={17} />
            <AppText variant="secondary" color="muted">
              {describeLocation(trial)}
            </AppText>
          </View>
          {outcomes.length > 0 && (
            <WrapRow>
              {outcomes.map((outcome) => (
                <Badge
                  key={outcome}
                  {...OUTCOME_STYLES[outcome]}
                  label={t(`outcomeCounts.${outcome}`, { count: trial[`${outcome}Count`] })}
                />
              ))}
            </WrapRow>
          )}
          <AppText variant="secondary" color="muted">
            {t('confirm', { context: textContext })}
          </AppText>
        </Card>
      </Touchable>
      <Touchable
        aria-label={t(isSaved ? 'saved.removeNamed' : 'saved.saveNamed', { title: trial.title })}
        onPress={toggleSaved}
        style={styles.bookmark}
      >
        <Icon name={isSaved ? 'bookmark' : 'bookmark-outline'} color="accent" size={26} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
  card: { gap: spacing.sm },
  badges: { paddingRight: sizes.touchTarget - spacing.md },
  location: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bookmark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
