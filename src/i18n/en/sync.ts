export const sync = {
  badge: {
    local: 'Not synced',
    synced: 'Synced',
    conflict: 'Two versions',
    rejected: 'Could not sync',
  },
  banner: {
    offlineTitle: 'Offline, not synced',
    unreachableTitle: 'Not synced yet',
    nothingWaiting: 'You can carry on. Anything you add is saved on this phone.',
    waiting_one: '1 change is saved on this phone, and will sync by itself.',
    waiting_other: '{{count}} changes are saved on this phone, and will sync by themselves.',
    expiredTitle: 'Please sign in again',
    expiredMessage: 'Everything on this phone is safe. It will sync once you sign in.',
    signIn: 'Sign in',
    review_one: '1 change needs a look',
    review_other: '{{count}} changes need a look',
    reviewMessage: 'Nothing has been lost.',
    reviewAction: 'Review',
  },
  downloading: 'Getting your diary',
  downloadingMessage: 'This usually takes a few seconds.',
} as const;
