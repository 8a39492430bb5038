export const auth = {
  welcome: {
    purpose: 'One calm place for life with a brain tumour, for you and those close to you.',
    diary: { title: 'Keep everything together', subtitle: 'Appointments, letters and voice notes' },
    trackers: { title: 'See how you have been', subtitle: 'Symptoms, seizures and mood' },
    guidance: { title: 'Find out what could help', subtitle: 'Clinical trials and benefits' },
    sharing: { title: 'Share only what you choose', subtitle: 'With family and your care team' },
    signIn: 'Sign in with e-mail',
    noPassword: 'We send you a code. No password to remember.',
  },
  signIn: 'Sign in',
  email: {
    title: 'What is your e-mail address?',
    subtitle: 'We will send a 6-digit code to it. If you are new, this creates your account.',
    label: 'E-mail address',
    submit: 'Send code',
  },
  code: {
    title: 'Check your e-mail',
    subtitle: 'We sent a code to {{email}}. It works for 10 minutes.',
    label: '6-digit code',
    hint: 'Nothing there? Look in your junk folder.',
    invalid: 'The code has 6 digits.',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
  },
} as const;
