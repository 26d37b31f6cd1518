import admin from './fi/admin.json';
import common from './fi/common.json';
import crash from './fi/crash.json';
import defaultReplies from './fi/defaultReplies.json';
import errors from './fi/errors.json';
import kiosk from './fi/kiosk.json';
import notices from './fi/notices.json';
import parking from './fi/parking.json';
import replyPage from './fi/replyPage.json';
import search from './fi/search.json';
import staff from './fi/staff.json';
import welcome from './fi/welcome.json';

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
