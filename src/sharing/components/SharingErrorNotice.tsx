import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { sharing } from '@/i18n/en/sharing';

const ERROR_CODES = Object.keys(sharing.errors) as (keyof typeof sharing.errors)[];

/** An ErrorNotice that also knows the error codes of grants and share links. */
export function SharingErrorNotice({ error }: { error: unknown }) {
  const { t } = useTranslation('sharing');
  const code = ERROR_CODES.find((candidate) => hasErrorCode(error, candidate));
  if (!code) return <ErrorNotice error={error} />;
  return <Notice tone="red" icon="alert-circle-outline" message={t(`errors.${code}`)} />;
}
