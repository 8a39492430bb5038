import { useTranslation } from 'react-i18next';

import type { Invitation } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { WrapRow } from '@/components/Layout';
import { Sheet } from '@/components/overlays/Sheet';

import { AREA_APPEARANCE } from '../areas';

interface InvitationConfirmationProps {
  invitation: Invitation;
  onConfirm(): void;
  onClose(): void;
}

/** A mistyped address would give a stranger access, so the patient reads it back first. */
export function InvitationConfirmation({
  invitation,
  onConfirm,
  onClose,
}: InvitationConfirmationProps) {
  const { t } = useTranslation('sharing');
  return (
    <Sheet title={t('invitation.confirmTitle')} onClose={onClose}>
      <Card>
        <AppText variant="section" color="accent">
          {invitation.carerEmail}
        </AppText>
        <AppText color="muted">{t('invitation.confirmMessage')}</AppText>
        <WrapRow>
          {invitation.areas.map((area) => (
            <Badge key={area} {...AREA_APPEARANCE[area]} label={t(`areas.${area}.name`)} />
          ))}
        </WrapRow>
        <AppText color="muted">{t(`permissions.${invitation.permission}.description`)}</AppText>
      </Card>
      <Button label={t('invitation.send')} onPress={onConfirm} />
      <Button label={t('invitation.change')} variant="plain" onPress={onClose} />
    </Sheet>
  );
}
