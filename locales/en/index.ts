import achievements from './achievements.json';
import backup from './backup.json';
import badges from './badges.json';
import browser from './browser.json';
import challenge from './challenge.json';
import challengeDetail from './challengeDetail.json';
import checkIn from './checkIn.json';
import common from './common.json';
import decision from './decision.json';
import home from './home.json';
import itemForm from './itemForm.json';
import linkImport from './linkImport.json';
import milestones from './milestones.json';
import newChallenge from './newChallenge.json';
import premium from './premium.json';
import reminders from './reminders.json';
import settings from './settings.json';
import stats from './stats.json';

export const en = {
  achievements,
  backup,
  badges,
  browser,
  challenge,
  challengeDetail,
  checkIn,
  common,
  decision,
  home,
  itemForm,
  linkImport,
  milestones,
  newChallenge,
  premium,
  reminders,
  settings,
  stats,
};
