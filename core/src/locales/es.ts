import accountMail from './es/accountMail.json';
import admin from './es/admin.json';
import common from './es/common.json';
import crash from './es/crash.json';
import defaultReplies from './es/defaultReplies.json';
import demo from './es/demo.json';
import errors from './es/errors.json';
import kiosk from './es/kiosk.json';
import notices from './es/notices.json';
import parking from './es/parking.json';
import replyPage from './es/replyPage.json';
import search from './es/search.json';
import staff from './es/staff.json';
import staffImport from './es/staffImport.json';
import welcome from './es/welcome.json';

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
