import {resumeCrashReports, sendCrashReportsTo} from 'services/crashReports';
import {aboutReceived} from 'store/session/slice';
import {call, type SagaGenerator, takeEvery} from 'typed-redux-saga';

export function* crashReportsSaga(): SagaGenerator<void> {
  yield* call(resumeCrashReports);
  yield* takeEvery(aboutReceived, ({payload}) =>
    sendCrashReportsTo(payload.sentryDsn),
  );
}
