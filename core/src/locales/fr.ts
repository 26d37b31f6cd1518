import accountMail from './fr/accountMail.json';
import admin from './fr/admin.json';
import common from './fr/common.json';
import crash from './fr/crash.json';
import defaultReplies from './fr/defaultReplies.json';
import demo from './fr/demo.json';
import errors from './fr/errors.json';
import kiosk from './fr/kiosk.json';
import notices from './fr/notices.json';
import parking from './fr/parking.json';
import replyPage from './fr/replyPage.json';
import search from './fr/search.json';
import staff from './fr/staff.json';
import staffImport from './fr/staffImport.json';
import welcome from './fr/welcome.json';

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
