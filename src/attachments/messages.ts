import { openSettings } from 'expo-linking';

import { ApiError } from '@/api/errors';
import { showDialog } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { t } from '@/i18n';
import { attachments } from '@/i18n/en/attachments';

import { MAX_ATTACHMENTS_PER_RECORD } from './limits';

export function describeLimit(): string {
  return t('attachments:limitReached', { maximum: MAX_ATTACHMENTS_PER_RECORD });
}

export function showLimitToast(): void {
  showToast(describeLimit(), 'refusal');
}

export function showErrorDialog(title: string, message: string): void {
  void showDialog({ title, message, choices: [{ value: 'ok', label: t('common:ok') }] });
}

export async function showCameraDeniedDialog(): Promise<void> {
  const choice = await showDialog({
    title: t('attachments:photo.cameraDeniedTitle'),
    message: t('attachments:photo.cameraDeniedMessage'),
    choices: [{ value: 'settings', label: t('attachments:openSettings') }],
  });
  if (choice) await openSettings();
}

export function describeOpenError(error: unknown): string {
  return t(`attachments:openErrors.${findErrorCode(error, attachments.openErrors)}`);
}

export function describeUploadError(error: unknown): string {
  return t(`attachments:uploadErrors.${findErrorCode(error, attachments.uploadErrors)}`);
}

function findErrorCode<Code extends string>(
  error: unknown,
  messages: Record<Code, string>,
): Code | 'unknown' {
  return error instanceof ApiError && error.code in messages ? (error.code as Code) : 'unknown';
}
