import admin from './fr/admin.json';
import common from './fr/common.json';
import crash from './fr/crash.json';
import defaultReplies from './fr/defaultReplies.json';
import errors from './fr/errors.json';
import kiosk from './fr/kiosk.json';
import notices from './fr/notices.json';
import parking from './fr/parking.json';
import replyPage from './fr/replyPage.json';
import search from './fr/search.json';
import staff from './fr/staff.json';
import welcome from './fr/welcome.json';

export default {
  admin,
  common,
  crash,
  defaultReplies,
  errors,
  kiosk,
  notices,
  parking,
  replyPage,
  search,
  staff,
  welcome,
};
