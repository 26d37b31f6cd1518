import accountMail from './fi/accountMail.json';
import admin from './fi/admin.json';
import common from './fi/common.json';
import crash from './fi/crash.json';
import defaultReplies from './fi/defaultReplies.json';
import demo from './fi/demo.json';
import errors from './fi/errors.json';
import kiosk from './fi/kiosk.json';
import notices from './fi/notices.json';
import parking from './fi/parking.json';
import replyPage from './fi/replyPage.json';
import search from './fi/search.json';
import staff from './fi/staff.json';
import staffImport from './fi/staffImport.json';
import welcome from './fi/welcome.json';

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
