import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, WrapRow } from '@/components/Layout';
import type { Tone } from '@/theme/tokens';

import { Avatar } from './Avatar';

interface PersonHeadingProps extends PropsWithChildren {
  name: string | null;
  email?: string;
  tone: Tone;
}

/** children are badges. */
export function PersonHeading({ name, email, tone, children }: PersonHeadingProps) {
  return (
    <Column gap="sm" style={styles.heading}>
      <Avatar name={name} tone={tone} isLarge />
      <AppText role="heading" aria-level={2} variant={name ? 'title' : 'section'} isCentered>
        {name ?? email}
      </AppText>
      {!!name && !!email && (
        <AppText color="muted" isCentered>
          {email}
        </AppText>
      )}
      <WrapRow style={styles.badges}>{children}</WrapRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center' },
  badges: { alignSelf: 'stretch', justifyContent: 'center' },
});
