import accountMail from './sv/accountMail.json';
import admin from './sv/admin.json';
import common from './sv/common.json';
import crash from './sv/crash.json';
import defaultReplies from './sv/defaultReplies.json';
import demo from './sv/demo.json';
import errors from './sv/errors.json';
import kiosk from './sv/kiosk.json';
import notices from './sv/notices.json';
import parking from './sv/parking.json';
import replyPage from './sv/replyPage.json';
import search from './sv/search.json';
import staff from './sv/staff.json';
import staffImport from './sv/staffImport.json';
import welcome from './sv/welcome.json';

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
