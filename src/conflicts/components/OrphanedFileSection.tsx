import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentList } from '@/attachments/components/AttachmentList';
import { useFileContext } from '@/attachments/context';
import { moveAttachment } from '@/attachments/files/moveAttachment';
import { describeOpenError, showErrorDialog, showLimitToast } from '@/attachments/messages';
import type { Attachment, Parent } from '@/attachments/repository';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { showToast } from '@/components/overlays/toast';
import { Section } from '@/components/Section';
import { usePatient } from '@/session/PatientContext';

import { RecordPickerSheet } from './RecordPickerSheet';

export function OrphanedFileSection({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation('conflicts');
  const context = useFileContext();
  const { isSelf } = usePatient();
  const [isPicking, setIsPicking] = useState(false);
  const move = useMutation({
    mutationFn: (parent: Parent) => moveAttachment(context, attachment, parent),
    onMutate: () => setIsPicking(false),
    onSuccess: (isMoved) => (isMoved ? showToast(t('orphans.moved')) : showLimitToast()),
    onError: (error) => showErrorDialog(t('orphans.moveFailed'), describeOpenError(error)),
  });
  return (
    <Section title={t('orphans.title')}>
      <AppText color="muted">
        {isSelf ? t('orphans.explanation') : t('orphans.explanationForCarer')}
      </AppText>
      <AttachmentList attachments={[attachment]} canEdit />
      {isSelf && (
        <Button
          label={t('orphans.move')}
          icon="file-move-outline"
          isLoading={move.isPending}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <RecordPickerSheet
          initialType={attachment.parentType === 'entry' ? 'appointment' : attachment.parentType}
          onSelect={move.mutate}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}
