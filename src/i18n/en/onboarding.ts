export const onboarding = {
  finish: 'Start using Linnet',
  role: {
    title: 'Who is Linnet for?',
    subtitle: 'You can change any of these answers later.',
    patient: { label: 'Me', description: 'I have a brain tumour' },
    carer: { label: 'Someone I care for', description: 'I am a carer, relative or friend' },
  },
  name: {
    title: 'What should we call you?',
    subtitle: 'People you share with will see this name.',
    label: 'Your name',
  },
  country: {
    title: 'Where do you live?',
    subtitle: 'We use this for emergency numbers and benefits.',
    label: 'Country',
  },
  diagnosis: {
    title: 'Your diagnosis',
    subtitle: 'Leave it empty if you are not sure yet.',
    dateLabel: 'Date of diagnosis',
  },
  trackers: {
    title: 'What would you like to track?',
    subtitle: 'Choose any, or none. You can add more later.',
  },
} as const;
