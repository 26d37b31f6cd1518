import admin from './nb/admin.json';
import common from './nb/common.json';
import crash from './nb/crash.json';
import defaultReplies from './nb/defaultReplies.json';
import errors from './nb/errors.json';
import kiosk from './nb/kiosk.json';
import notices from './nb/notices.json';
import parking from './nb/parking.json';
import replyPage from './nb/replyPage.json';
import search from './nb/search.json';
import staff from './nb/staff.json';
import welcome from './nb/welcome.json';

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
