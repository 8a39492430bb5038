export const guidance = {
  title: 'Guidance',
  trials: {
    title: 'Clinical trials',
    subtitle: 'Research into treatments',
    patient: 'Find trials near you, and see which are worth asking your team about.',
    carer: 'Look for trials for the person you care for, to ask their team about.',
    saved_one: '1 saved trial',
    saved_other: '{{count}} saved trials',
  },
  benefits: {
    title: 'Benefits check',
    subtitle: 'Money and practical help',
    patient: 'Answer a few questions to see what you may be able to claim.',
    carer: 'See what you may be able to claim, including as a carer.',
  },
  conditions: {
    title: 'Conditions',
    subtitle: 'Other health problems',
    own: 'Keep them in one list, ready for whenever a doctor or nurse asks.',
    shared: 'See the other health conditions that they have recorded.',
    more: '{{count}} more',
  },
  disclaimer:
    'Linnet gives guidance, not medical or financial advice. Always confirm with the clinical team or the benefits office.',
} as const;
