import { Image, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';
import { spacing } from '@/theme/tokens';

/** The logo above a centred heading. */
export function LogoHeading({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <Column gap="xs" style={styles.heading}>
      <Image aria-hidden source={require('../../../assets/splash-icon.png')} style={styles.logo} />
      <AppText role="heading" aria-level={2} variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="muted" isCentered>
        {subtitle}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingVertical: spacing.md },
  logo: { width: 80, height: 80, marginBottom: spacing.md },
});
