import accountMail from './nb/accountMail.json';
import admin from './nb/admin.json';
import common from './nb/common.json';
import crash from './nb/crash.json';
import defaultReplies from './nb/defaultReplies.json';
import demo from './nb/demo.json';
import errors from './nb/errors.json';
import kiosk from './nb/kiosk.json';
import notices from './nb/notices.json';
import parking from './nb/parking.json';
import replyPage from './nb/replyPage.json';
import search from './nb/search.json';
import staff from './nb/staff.json';
import staffImport from './nb/staffImport.json';
import welcome from './nb/welcome.json';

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
