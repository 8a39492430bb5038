import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { formatDateTime, joinDetails } from '@/i18n/format';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import type { FieldDescription } from '../describeContent';
import type { Version } from '../repository';

interface VersionCardProps extends PropsWithChildren {
  title: string;
  version: Version;
  /** Fields that differ from this version's are emphasised. */
  comparedVersion?: Version;
}

export function VersionCard({ title, version, comparedVersion, children }: VersionCardProps) {
  const { t } = useTranslation('conflicts');
  const styles = useStyles();
  const isDifferent = ({ name, text }: FieldDescription) =>
    comparedVersion?.fields?.some((other) => other.name === name && other.text !== text) ?? false;

  return (
    <Card>
      <AppText variant="secondaryLabel" color="accent">
        {joinDetails(title, version.updatedAt !== null && formatDateTime(version.updatedAt))}
      </AppText>
      {version.fields === null && <AppText variant="label">{t('deleted')}</AppText>}
      {version.fields
        ?.filter((field) => field.text !== null || isDifferent(field))
        .map((field) => (
          <View key={field.name} style={isDifferent(field) && styles.difference}>
            <AppText variant="secondary" color="muted">
              {field.label}
            </AppText>
            <AppText selectable variant={isDifferent(field) ? 'label' : 'body'}>
              {field.text ?? t('blank')}
            </AppText>
          </View>
        ))}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  difference: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: tones.amber.tint },
}));
