import {adminSaga} from 'store/admin/sagas';
import {inboxSaga} from 'store/inbox/sagas';
import {addStaffSaga} from 'store/lateSagas';
import {attendantLinksSaga} from 'store/parking/attendantLinks';
import {deskSaga} from 'store/parking/desk';
import {peopleSaga} from 'store/people/sagas';
import {pushSaga} from 'store/push/sagas';
import {quickRepliesSaga} from 'store/quickReplies/sagas';

// Loaded with the staff screens, so that a kiosk carries none of it.
[
  quickRepliesSaga,
  inboxSaga,
  pushSaga,
  peopleSaga,
  deskSaga,
  attendantLinksSaga,
  adminSaga,
].forEach(addStaffSaga);
