import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BenefitCategory, BenefitResult } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { GuidanceLink } from './GuidanceLink';

const CATEGORY_ICONS: Record<BenefitCategory, IconName> = {
  money: 'hand-heart-outline',
  health_costs: 'pill',
  travel: 'bus',
  work: 'briefcase-outline',
  carers: 'account-heart-outline',
};

export function BenefitCard({ benefit }: { benefit: BenefitResult }) {
  const { t } = useTranslation('benefits');
  const styles = useStyles();
  return (
    <View role="listitem" style={styles.card}>
      <ListRow
        title={benefit.name}
        subtitle={benefit.summary}
        leading={<IconTile icon={CATEGORY_ICONS[benefit.category]} />}
        onPress={() => router.push(`/benefits/${benefit.id}`)}
      />
      <Column style={styles.body}>
        <View style={styles.explanation}>
          <AppText variant="secondary" style={styles.reason}>
            <AppText variant="secondaryLabel">{t('results.why')}</AppText> {benefit.reason}
          </AppText>
          {benefit.openConditions.length > 0 && (
            <View style={styles.openConditions}>
              <AppText variant="secondaryLabel" color="amber">
                {t('results.dependsOn')}
              </AppText>
              {benefit.openConditions.map(({ text }) => (
                <View key={text} style={styles.openCondition}>
                  <Icon name="help-circle-outline" color="amber" size={18} />
                  <AppText variant="secondary">{text}</AppText>
                </View>
              ))}
            </View>
          )}
        </View>
        <GuidanceLink benefit={benefit} />
        <AppText variant="secondary" color="muted">
          {t('results.confirm')}
        </AppText>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  card: { paddingTop: spacing.xs, borderRadius: radii.card, backgroundColor: colors.card },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  explanation: { borderRadius: radii.tile, overflow: 'hidden' },
  reason: { padding: spacing.md, backgroundColor: colors.page },
  openConditions: { padding: spacing.md, gap: spacing.xs, backgroundColor: tones.amber.tint },
  openCondition: { flexDirection: 'row', gap: spacing.sm },
}));
