import accountMail from './de/accountMail.json';
import admin from './de/admin.json';
import common from './de/common.json';
import crash from './de/crash.json';
import defaultReplies from './de/defaultReplies.json';
import demo from './de/demo.json';
import errors from './de/errors.json';
import kiosk from './de/kiosk.json';
import notices from './de/notices.json';
import parking from './de/parking.json';
import replyPage from './de/replyPage.json';
import search from './de/search.json';
import staff from './de/staff.json';
import staffImport from './de/staffImport.json';
import welcome from './de/welcome.json';

export default {
  accountMail,
  admin,
  common,
  crash,
  defaultReplies,
  demo,
  errors,
  kiosk,
  notices,
  parking,
  replyPage,
  search,
  staff,
  staffImport,
  welcome,
};
