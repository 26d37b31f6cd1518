import {inboxSaga} from 'store/inbox/sagas';
import {addStaffSaga} from 'store/lateSagas';
import {peopleSaga} from 'store/people/sagas';
import {pushSaga} from 'store/push/sagas';
import {quickRepliesSaga} from 'store/quickReplies/sagas';

// Loaded with the staff screens, so that a kiosk carries none of it.
[quickRepliesSaga, inboxSaga, pushSaga, peopleSaga].forEach(addStaffSaga);
