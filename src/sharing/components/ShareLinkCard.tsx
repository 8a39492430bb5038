import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { ShareLinkDetails } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/overlays/toast';
import { formatDateTime } from '@/i18n/format';
import { useServices } from '@/services/ServicesContext';
import { useLocalQuery } from '@/session/localData';
import { lightTheme, radii, spacing } from '@/theme/tokens';

import { getLinkUrl } from '../issuedLinks';
import { ButtonRow } from './ButtonRow';

const QR_CODE_SIZE = 196;

/** The ways to hand over a link: a QR code, the share sheet and the clipboard. */
export function ShareLinkCard({ link }: { link: ShareLinkDetails }) {
  const { t } = useTranslation('sharing');
  const { shareSheet } = useServices();
  const url = useLocalQuery(['linkUrl', link.id], (store) => getLinkUrl(store, link.id)).data;
  const date = formatDateTime(new Date(link.expiresAt));
  const share = useMutation({ mutationFn: (text: string) => shareSheet.shareText(text) });
  const copy = useMutation({
    mutationFn: (text: string) => setStringAsync(text),
    onSuccess: () => showToast(t('link.copied')),
  });

  if (url === undefined) return null;
  if (url === null) return <Notice icon="cellphone-lock" message={t('link.otherDevice')} />;
  return (
    <Card>
      <View accessible role="img" aria-label={t('link.qrLabel')} style={styles.qrCode}>
        <QRCode value={url} size={QR_CODE_SIZE} color={lightTheme.colors.text} />
      </View>
      <AppText color="muted" isCentered>
        {t('link.qrHint')}
      </AppText>
      <ButtonRow
        buttons={[
          {
            label: t('link.share'),
            icon: 'export-variant',
            onPress: () => share.mutate(t('link.shareMessage', { date, url })),
          },
          {
            label: t('link.copy'),
            icon: 'content-copy',
            variant: 'tinted',
            onPress: () => copy.mutate(url),
          },
        ]}
      />
      <ErrorNotice error={share.error ?? copy.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Scanners need dark modules inside a light margin, in both themes.
  qrCode: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: lightTheme.colors.card,
  },
});
