export const guidance = {
  title: 'Guidance',
  trials: {
    title: 'Clinical trials',
    patient: 'Find trials near you, and see which are worth asking your team about.',
    carer: 'Look for trials for the person you care for, to ask their team about.',
    saved: '{{count}} saved',
  },
  benefits: {
    title: 'Benefits check',
    patient: 'Answer a few questions to see what money and help you may be able to claim.',
    carer: 'See what money and help you may be able to claim, including as a carer.',
  },
  conditions: {
    title: 'Conditions',
    own: 'Keep a list of your other health conditions, ready for when you are asked.',
    shared: 'See the other health conditions that they have recorded.',
    recorded: '{{count}} recorded',
  },
  disclaimer:
    'Linnet gives guidance, not medical or financial advice. Always confirm with the clinical team or the benefits office.',
} as const;
