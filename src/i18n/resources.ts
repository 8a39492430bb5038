import { appointments } from './en/appointments';
import { auth } from './en/auth';
import { common } from './en/common';
import { conflicts } from './en/conflicts';
import { diary } from './en/diary';
import { errors } from './en/errors';
import { forms } from './en/forms';
import { home } from './en/home';
import { medications } from './en/medications';
import { onboarding } from './en/onboarding';
import { questions } from './en/questions';
import { records } from './en/records';
import { sync } from './en/sync';
import { trackers } from './en/trackers';
import { treatments } from './en/treatments';

export const resources = {
  appointments,
  auth,
  common,
  conflicts,
  diary,
  errors,
  forms,
  home,
  medications,
  onboarding,
  questions,
  records,
  sync,
  trackers,
  treatments,
};
