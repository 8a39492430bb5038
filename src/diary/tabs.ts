export const DIARY_TABS = ['treatments', 'appointments', 'medications', 'questions'] as const;

/** Also the name of the tab's table, sharing area, route and text namespace. */
export type DiaryTab = (typeof DIARY_TABS)[number];

export const TAB_APPEARANCE = {
  treatments: { icon: 'medical-bag', tone: 'accent' },
  appointments: { icon: 'calendar-outline', tone: 'blue' },
  medications: { icon: 'pill', tone: 'plum' },
  questions: { icon: 'comment-question-outline', tone: 'amber' },
} as const;
