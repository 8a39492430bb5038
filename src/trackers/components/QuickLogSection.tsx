import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { WrapRow } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { QueryState } from '@/components/states';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { useLocalQuery } from '@/session/localData';
import { usePatient } from '@/session/PatientContext';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { useTrackerAccess } from '../access';
import { getTrackerAppearance } from '../appearance';
import { listTrackers } from '../repository';
import { useSeizureTimer } from '../seizures/timer';
import type { Tracker } from '../types';

/** A button for each active tracker that the user can add to. */
export function QuickLogSection() {
  const { t } = useTranslation('trackers');
  const styles = useStyles();
  const { isSelf } = usePatient();
  const { canAddEntry } = useTrackerAccess();
  const query = useLocalQuery(['trackers'], listTrackers);
  const trackers = query.data?.filter((tracker) => !tracker.archived && canAddEntry(tracker)) ?? [];

  if (!isSelf && trackers.length === 0) return null;
  return (
    <Section title={isSelf ? t('quickLog.title') : t('quickLog.titleForCarer')}>
      <QueryState query={query}>
        {() =>
          trackers.length > 0 ? (
            <WrapRow gap="md" style={styles.grid}>
              {trackers.map((tracker) => (
                <QuickLogButton key={tracker.id} tracker={tracker} />
              ))}
            </WrapRow>
          ) : (
            <ListCard>
              <ListRow
                leading={<IconTile icon="chart-box-outline" />}
                title={t('quickLog.emptyTitle')}
                subtitle={t('quickLog.emptyMessage')}
                onPress={() => router.navigate('/trackers')}
              />
            </ListCard>
          )
        }
      </QueryState>
    </Section>
  );
}

function QuickLogButton({ tracker }: { tracker: Tracker }) {
  const { t } = useTranslation('trackers');
  const styles = useStyles();
  const isFullWidth = useIsNarrowLayout();
  const isTiming = useSeizureTimer().data?.trackerId === tracker.id;
  const { icon, tone } = getTrackerAppearance(tracker);
  return (
    <Touchable
      aria-label={isTiming ? t('quickLog.timing') : t('log', { name: tracker.name })}
      onPress={() =>
        router.push(isTiming ? '/seizure-timer' : `/entries/new?trackerId=${tracker.id}`)
      }
      style={[styles.button, isFullWidth && styles.fullWidth]}
    >
      <IconTile icon={isTiming ? 'timer-outline' : icon} tone={tone} />
      <AppText variant="secondaryLabel" color={isTiming ? 'red' : 'text'} isCentered={!isFullWidth}>
        {isTiming ? t('quickLog.timing') : tracker.name}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { alignItems: 'stretch' },
  button: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  fullWidth: {
    flexBasis: '100%',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
}));
