import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BenefitResult } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { showToast } from '@/components/overlays/toast';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/theme/tokens';

export function GuidanceLink({ benefit }: { benefit: BenefitResult }) {
  const { t } = useTranslation('benefits');

  function openGuidance() {
    openBrowserAsync(benefit.guidanceUrl).catch(() =>
      showToast(t('results.guidanceFailed'), 'refusal'),
    );
  }

  return (
    <Touchable
      role="link"
      aria-label={t('results.guidanceLabel', { name: benefit.name })}
      onPress={openGuidance}
      style={styles.link}
    >
      <AppText variant="secondaryLabel" color="accent">
        {t('results.guidance')}
      </AppText>
      <Icon name="open-in-new" color="accent" size={17} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    // The touch target takes the place of the card's gap above and below it.
    marginVertical: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
