import { appointments } from './en/appointments';
import { attachments } from './en/attachments';
import { auth } from './en/auth';
import { benefits } from './en/benefits';
import { common } from './en/common';
import { conditions } from './en/conditions';
import { conflicts } from './en/conflicts';
import { dataExport } from './en/dataExport';
import { diary } from './en/diary';
import { errors } from './en/errors';
import { forms } from './en/forms';
import { guidance } from './en/guidance';
import { help } from './en/help';
import { history } from './en/history';
import { home } from './en/home';
import { medications } from './en/medications';
import { onboarding } from './en/onboarding';
import { questions } from './en/questions';
import { records } from './en/records';
import { reminders } from './en/reminders';
import { settings } from './en/settings';
import { sharing } from './en/sharing';
import { sync } from './en/sync';
import { trackers } from './en/trackers';
import { treatments } from './en/treatments';
import { trials } from './en/trials';
import { wearables } from './en/wearables';

export const resources = {
  appointments,
  attachments,
  auth,
  benefits,
  common,
  conditions,
  conflicts,
  dataExport,
  diary,
  errors,
  forms,
  guidance,
  help,
  history,
  home,
  medications,
  onboarding,
  questions,
  records,
  reminders,
  settings,
  sharing,
  sync,
  trackers,
  treatments,
  trials,
  wearables,
};
