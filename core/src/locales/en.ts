import accountMail from './en/accountMail.json';
import admin from './en/admin.json';
import common from './en/common.json';
import crash from './en/crash.json';
import defaultReplies from './en/defaultReplies.json';
import demo from './en/demo.json';
import errors from './en/errors.json';
import staffImport from './en/staffImport.json';
import kiosk from './en/kiosk.json';
import notices from './en/notices.json';
import parking from './en/parking.json';
import replyPage from './en/replyPage.json';
import search from './en/search.json';
import staff from './en/staff.json';
import welcome from './en/welcome.json';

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
