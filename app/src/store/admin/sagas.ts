import {accountApi} from '@reception/core/api/accounts';
import {deliveryApi} from '@reception/core/api/deliveries';
import {departmentApi} from '@reception/core/api/departments';
import {imageApi} from '@reception/core/api/images';
import {kioskApi} from '@reception/core/api/kiosks';
import {organisationApi} from '@reception/core/api/organisation';
import {quickReplyApi} from '@reception/core/api/quickReplies';
import {staffImportApi} from '@reception/core/api/staffImport';
import {subCompanyApi} from '@reception/core/api/subCompanies';
import {MINUTE_MS} from '@reception/core/time/durations';
import {ApiError, isApiError} from 'services/apiError';
import {pickFile} from 'services/filePicker';
import type {PickedFile} from 'services/pickedFile';
import {callApi} from 'store/effects';
import {serve} from 'store/requests';
import {meOutdated} from 'store/session/slice';
import {
  all,
  call,
  put,
  type SagaGenerator,
  select,
  takeLatest,
} from 'typed-redux-saga';
import {kiosks, people} from './collections';
import {readPages} from './pages';
import * as requests from './requests';
import {
  invitationsCounted,
  officeFailed,
  officeOutdated,
  officeReceived,
  uploadEnded,
  uploadStarted,
} from './slice';

// These answer only when a mail server has, or a telephone has been picked up.
const PATIENT = {timeoutMs: 3 * MINUTE_MS};

function* fetchOffice(): SagaGenerator<void> {
  try {
    const {organisation, overview, list} = yield* all({
      organisation: call(() => callApi(organisationApi.get)),
      overview: call(() => callApi(organisationApi.overview)),
      list: call(() =>
        readPages((after) => callApi(subCompanyApi.list, {query: {after}})),
      ),
    });
    yield* put(
      officeReceived({organisation, overview, subCompanies: list.items}),
    );
  } catch (error) {
    if (!isApiError(error)) {
      throw error;
    }
    yield* put(officeFailed(error.code));
  }
}

function* readWithin(
  file: PickedFile,
  maxBytes: number,
): SagaGenerator<Blob | ArrayBuffer> {
  if (file.size > maxBytes) {
    throw new ApiError('too_large');
  }
  return yield* call(file.read);
}

function* inviteInBatches(): SagaGenerator<string[]> {
  const failed: string[] = [];
  let sent = 0;
  let after: string | undefined;
  yield* put(invitationsCounted(sent));
  do {
    const batch = yield* callApi(
      accountApi.inviteAll,
      {query: {after}},
      PATIENT,
    );
    sent += batch.sent;
    failed.push(...batch.failed);
    after = batch.next ?? undefined;
    yield* put(invitationsCounted(sent));
  } while (after);
  return failed;
}

function* serveOrganisation(): SagaGenerator<void> {
  yield* serve(requests.saveSettings, function* (body) {
    const organisation = yield* callApi(organisationApi.update, {body});
    yield* put(officeOutdated());
    yield* put(meOutdated());
    return organisation;
  });
  yield* serve(requests.sendTestNotice, function* () {
    return (yield* callApi(deliveryApi.test, {}, PATIENT)).items;
  });
  yield* serve(requests.loadDefaultReplies, function* () {
    return (yield* callApi(quickReplyApi.defaults)).items;
  });
  yield* serve(requests.saveDefaultReplies, function* (items) {
    return (yield* callApi(quickReplyApi.saveDefaults, {body: {items}})).items;
  });
}

function* serveKiosks(): SagaGenerator<void> {
  yield* serve(requests.pairAnew, function* (id) {
    const kiosk = yield* callApi(kioskApi.pairAnew, {params: {id}});
    yield* put(kiosks.list.changed({items: [kiosk]}));
    return kiosk;
  });
  // No event tells of a kiosk going offline. This updates the rows in place.
  yield* serve(requests.checkKiosks, function* () {
    const {query, items} = yield* select(kiosks.list.select);
    const fresh = yield* readPages(
      (after) => callApi(kioskApi.list, {query: {q: query ?? '', after}}),
      items.length,
    );
    yield* put(kiosks.list.changed(fresh));
  });
}

function* servePeople(): SagaGenerator<void> {
  yield* serve(requests.loadDepartmentsOf, function* (subCompanyId) {
    if (!subCompanyId) {
      return [];
    }
    const {items} = yield* readPages((after) =>
      callApi(departmentApi.list, {query: {subCompanyId, after}}),
    );
    return items;
  });
  yield* serve(requests.invite, (id) =>
    callApi(accountApi.invite, {params: {id}}, PATIENT),
  );
  yield* serve(requests.inviteAll, inviteInBatches);
}

function* serveFiles(): SagaGenerator<void> {
  yield* serve(requests.chooseFile, (kind) => call(pickFile, kind));
  yield* serve(requests.uploadImage, function* ({kind, file}) {
    const {upload} = imageApi;
    yield* put(uploadStarted());
    try {
      const {url} = yield* callApi(upload, {
        query: {kind},
        file: yield* readWithin(file, upload.maxFileBytes),
      });
      return url;
    } finally {
      yield* put(uploadEnded());
    }
  });
  yield* serve(requests.importStaff, function* ({subCompanyId, file, dryRun}) {
    const {run} = staffImportApi;
    const report = yield* callApi(run, {
      query: {subCompanyId, dryRun: String(dryRun)},
      file: yield* readWithin(file, run.maxFileBytes),
    });
    if (!dryRun) {
      yield* put(people.list.refreshed());
    }
    return report;
  });
}

export function* adminSaga(): SagaGenerator<void> {
  yield* takeLatest(officeOutdated, fetchOffice);
  yield* serveOrganisation();
  yield* serveKiosks();
  yield* servePeople();
  yield* serveFiles();
}
