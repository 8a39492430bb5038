import { ApiError } from '@/api/errors';

import { t } from '.';
import { errors } from './en/errors';

/** Returns the user's words for error. */
export function describeError(error: unknown): string {
  const isKnown = error instanceof ApiError && error.code in errors;
  return t(`errors:${isKnown ? (error.code as keyof typeof errors) : 'unknown'}`);
}
