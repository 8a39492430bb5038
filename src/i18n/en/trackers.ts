export const trackers = {
  defaults: {
    symptom: {
      name: 'Symptoms',
      description: 'How strong they are, from 0 to 10',
      low: 'None',
      high: 'Very bad',
    },
    seizure: { name: 'Seizures', description: 'When they happen and how long they last' },
    mood: {
      name: 'Mood',
      description: 'How you feel in yourself',
      low: 'Very low',
      high: 'Very good',
    },
  },
} as const;
