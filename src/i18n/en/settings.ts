export const settings = {
  title: 'Settings',
  sections: { phone: 'On this phone', account: 'Your account' },
  helpDetailsSubtitle: 'Care team, allergies, seizure plan',
  signInAgain: 'Sign in again',
  profile: {
    title: 'My profile',
    subtitle: 'See or change your profile',
    birthYear: 'Year of birth',
  },
  connections: { title: 'Connections', subtitle: 'Steps, sleep and heart rate' },
  appearance: {
    title: 'Appearance',
    system: { label: 'Same as my phone', description: 'Changes when your phone does' },
    light: { label: 'Light', description: 'Dark text on a light page' },
    dark: { label: 'Dark', description: 'Gentler if light bothers you' },
    textSize: 'For larger text, change the text size in your phone’s settings. Linnet follows it.',
  },
  lock: {
    title: 'App lock',
    subtitleOff: 'Use your face, fingerprint or passcode',
    subtitleOn: 'Locks a minute after you leave. Anyone can still open Get help.',
    unavailableTitle: 'Your phone needs a screen lock',
    unavailableMessage: 'Set a passcode in your phone’s settings, then switch on App lock.',
    notEnabled: 'App lock is still off',
    enablePrompt: 'Switch on App lock',
    unlockPrompt: 'Unlock Linnet',
    lockedTitle: 'Linnet is locked',
    lockedMessage: 'Use your face, fingerprint or passcode.',
    unlock: 'Unlock',
    useCode: 'Use an e-mail code instead',
  },
  about: {
    title: 'About Linnet',
    version: 'Version {{version}}',
    disclaimer:
      'Linnet keeps your diary. It does not give medical advice, and nobody monitors what you write. Ask your care team about your treatment.',
    privacyTitle: 'Your privacy',
    privacy: {
      phone: {
        title: 'On this phone',
        text: 'Linnet encrypts what you write. Your phone’s screen lock protects your photos, PDFs and voice notes.',
      },
      server: {
        title: 'In your account',
        text: 'A copy is kept on Linnet’s server, in case you lose your phone. The people who run the server can access it.',
      },
      people: {
        title: 'With other people',
        text: 'Carers and professionals see only what you choose to share. There are no adverts or analytics.',
      },
    },
    creditsTitle: 'Our sources',
    credits: {
      trials: {
        title: 'Clinical trials',
        text: 'ClinicalTrials.gov, from the U.S. National Library of Medicine. Linnet reformats the text, and works out tumour types and requirements from it.',
      },
      towns: { title: 'Towns', text: 'GeoNames (geonames.org), under the CC BY 4.0 licence.' },
      conditions: {
        title: 'Conditions',
        text: 'ICD-10-CM, from the U.S. Centers for Disease Control and Prevention, packaged by Stefano Travasci.',
      },
      benefits: {
        title: 'Benefits',
        text: 'Our own summaries of government guidance. Amounts come from GOV.UK, PolicyEngine and AbilityFinder. Each benefit links to its guidance.',
      },
    },
  },
  signOut: {
    title: 'Sign out',
    heading: 'Before you sign out',
    explanation: 'Signing out takes your diary off this phone. Your account stays.',
    saved: { title: 'Everything is saved', message: 'It will be there when you sign in again.' },
    reminders: { title: 'Reminders will stop', message: 'This includes medication reminders.' },
    returning: { title: 'To sign in again', message: 'We will send a code to {{email}}.' },
    warning: {
      title: 'Some things are only on this phone',
      message: 'If you sign out now, they will be lost.',
    },
    expired: {
      title: 'We cannot check that everything is saved',
      message: 'Please sign in again first, so that nothing is lost.',
    },
    changes: {
      title_one: '1 change has not synced',
      title_other: '{{count}} changes have not synced',
      advice: 'Connect to the internet. Home shows any that need a look.',
    },
    files: {
      title_one: '1 file has not uploaded',
      title_other: '{{count}} files have not uploaded',
      advice: 'Keep Linnet open while you are online.',
    },
    drafts: {
      title_one: '1 draft is not saved',
      title_other: '{{count}} drafts are not saved',
      advice: 'Go back to what you were adding or editing, and press Save.',
    },
    exportFirst: 'Keep a copy of my diary first',
    syncNow: 'Sync now',
    anyway: 'Sign out anyway',
    confirm: {
      title: 'Lose what is not saved?',
      message: 'Anything that is only on this phone will be gone for good.',
      action: 'Sign out and lose it',
    },
  },
  deletion: {
    title: 'Delete account',
    exportStep: {
      title: 'Keep a copy first?',
      subtitle: 'Once your account is deleted, we cannot bring your diary back.',
      continue: 'Continue to delete',
    },
    confirmationStep: {
      title: 'What will be deleted',
      subtitle: 'This is the account for {{email}}.',
    },
    effects: {
      diary: {
        title: 'Your diary and files',
        message: 'Every record, entry, photo, PDF and voice note.',
      },
      sharing: {
        title: 'All your sharing',
        message: 'Carers lose access, summary links stop working and Fitbit is disconnected.',
      },
      phones: {
        title: 'The copies on phones',
        message:
          'This phone now. Your other phones and your carers’ phones when they next open Linnet online.',
      },
    },
    carerNote: 'If you care for someone, their diary stays, with the entries that you added to it.',
    acknowledgement: 'I understand that this cannot be undone',
    action: 'Delete my account',
    confirm: {
      title: 'Delete your account for good?',
      message: 'Your whole diary will be deleted, and reminders will stop. This cannot be undone.',
      action: 'Yes, delete everything',
    },
    done: {
      title: 'Your account has been deleted',
      message: 'Your diary is no longer on this phone. You are welcome to start again at any time.',
    },
  },
} as const;
