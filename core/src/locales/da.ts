import accountMail from './da/accountMail.json';
import admin from './da/admin.json';
import common from './da/common.json';
import crash from './da/crash.json';
import defaultReplies from './da/defaultReplies.json';
import demo from './da/demo.json';
import errors from './da/errors.json';
import kiosk from './da/kiosk.json';
import notices from './da/notices.json';
import parking from './da/parking.json';
import replyPage from './da/replyPage.json';
import search from './da/search.json';
import staff from './da/staff.json';
import staffImport from './da/staffImport.json';
import welcome from './da/welcome.json';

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
