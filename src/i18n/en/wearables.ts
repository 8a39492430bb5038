export const wearables = {
  title: 'Connections',
  introduction:
    'See your steps, sleep and resting heart rate beside your trackers. Linnet only reads them.',
  carerIntroduction:
    'These connections are for your own diary. Nothing from them goes into anyone else’s.',
  sections: { phone: 'On this phone', account: 'From your Fitbit account' },
  today: 'Today',
  status: {
    notConnected: 'Not connected',
    unavailable: 'Not available',
    syncing: 'Syncing…',
    neverSynced: 'Not synced yet',
    syncedToday: 'Last synced today, {{time}}',
    synced: 'Last synced {{date}}, {{time}}',
  },
  metrics: { steps: 'Steps', sleepMinutes: 'Sleep', restingHr: 'Resting heart rate' },
  values: {
    steps: '{{value}}',
    sleepMinutes: '{{hours}} h {{minutes}} min',
    restingHr: '{{value}} bpm',
  },
  readings: { none: 'Nothing found yet', notAllowed: 'Not allowed' },
  sync: { action: 'Sync now', label: 'Sync now with {{name}}' },
  revoke: {
    action: 'Revoke',
    label: 'Revoke {{name}}',
    title: 'Stop reading from {{name}}?',
    message: 'Readings that are already in Linnet will stay. You can connect again at any time.',
  },
  deletion: {
    action: 'Delete readings from {{name}}',
    title: 'Delete all readings from {{name}}?',
    message:
      'They will go from your charts and from anything you share. This cannot be undone. Nothing changes in {{name}} itself.',
    done: 'Readings deleted',
  },
  healthStore: {
    unsupported: 'This device does not have {{name}}.',
    updateRequired: '{{name}} needs to be installed or updated first.',
    install: 'Get {{name}}',
    failed: 'We could not read from {{name}} just now. Please try again.',
    deniedTitle: 'Linnet does not have permission',
    denied:
      'In {{name}}, allow Linnet to read your steps, sleep or heart rate. Then switch this on again.',
    revoked: 'Linnet has stopped reading. You can also remove its permission in {{name}}.',
    emptyTitle: 'No readings found',
  },
  appleHealth: {
    name: 'Apple Health',
    open: 'Open Apple Health',
    empty:
      'Linnet may not have permission. In the Health app, tap your picture, then Apps, then Linnet, and switch on what you want to see here.',
  },
  healthConnect: {
    name: 'Health Connect',
    open: 'Open Health Connect',
    empty: 'Check that the app for your watch or step counter shares its data with Health Connect.',
  },
  fitbit: {
    name: 'Fitbit',
    offline: 'Connect to the internet to sync or change Fitbit. Your charts still work without it.',
    expired: 'Fitbit needs your permission again. Your earlier readings are safe.',
    reconnect: 'Connect again',
    failed: 'We could not get your latest readings from Fitbit. We will try again for you.',
    errors: {
      fitbit_not_authorised: 'Connecting to Fitbit did not finish. Please try again.',
      fitbit_profile_missing:
        'That Google account has no Fitbit data yet. Set it up in the Google Health app, or try another account.',
      fitbit_request_failed: 'Fitbit is not answering. Please try again in a few minutes.',
      fitbit_scope_missing:
        'Nothing was allowed. Please try again, and tick at least one kind of reading.',
      fitbit_unavailable:
        'Linnet cannot connect to Fitbit at the moment. There is nothing you need to do.',
    },
  },
  precedence: 'Your charts use Fitbit on days when {{name}} has no reading.',
  otherDevices: {
    title: 'Another watch or ring?',
    message: 'In its own app, switch on sharing with {{name}}. Its readings then appear here too.',
  },
} as const;
