/** Keyed by the API's error codes. */
export const errors = {
  network: 'We could not reach Linnet. Check your internet connection and try again.',
  invalid_code: 'That code is not right, or it has expired. Check it, or ask for a new one.',
  address_locked:
    'There have been too many tries. Please wait 15 minutes, then ask for a new code.',
  rate_limited: 'That was a lot of requests in a short time. Please wait a little and try again.',
  unauthenticated: 'Please sign in again. Everything on this phone is safe.',
  account_deleted: 'This account has been deleted.',
  forbidden: 'This is no longer shared with you.',
  not_found: 'We could not find that. It may have been removed.',
  invalid_request: 'Something you entered was not accepted. Please check it and try again.',
  service_unavailable: 'Linnet is not available just now. Please try again in a few minutes.',
  unknown: 'Something went wrong. Please try again.',
} as const;
