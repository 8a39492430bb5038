import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Section } from '@/components/Section';

import { useAttachments } from '../hooks/useAttachments';
import { MAX_ATTACHMENTS_PER_RECORD } from '../limits';
import type { Parent } from '../repository';
import { AttachmentBar } from './AttachmentBar';
import { AttachmentList } from './AttachmentList';

interface AttachmentsSectionProps extends Parent {
  canEdit: boolean;
  /** Whether the record has yet to be saved. */
  isDraft?: boolean;
  /** Adds a Question button to the bar. */
  onAddQuestion?(): void;
}

/** A record's files and its attachment bar. */
export function AttachmentsSection({
  parentType,
  parentId,
  canEdit,
  isDraft,
  onAddQuestion,
}: AttachmentsSectionProps) {
  const { t } = useTranslation('attachments');
  const { data: attachments = [], error, refetch } = useAttachments(parentId);
  const total = attachments.length;
  if (!canEdit && total === 0 && !error) return null;

  const maximum = MAX_ATTACHMENTS_PER_RECORD;
  const countLabel = total > maximum ? t('overLimit', { total }) : t('count', { total, maximum });
  return (
    <Section title={t('title')} accessory={canEdit && total > 0 ? countLabel : undefined}>
      <ErrorNotice error={error} onRetry={refetch} />
      <AttachmentList attachments={attachments} canEdit={canEdit} />
      {canEdit && <AttachmentBar parent={{ parentType, parentId }} onAddQuestion={onAddQuestion} />}
      {isDraft && total > 0 && (
        <AppText variant="secondary" color="muted">
          {t('draftHint')}
        </AppText>
      )}
    </Section>
  );
}
