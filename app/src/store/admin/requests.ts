import type {accountApi} from '@reception/core/api/accounts';
import type {ChannelOutcome} from '@reception/core/api/deliveries';
import type {Department} from '@reception/core/api/departments';
import type {Result} from '@reception/core/api/endpoint';
import type {ImageKind} from '@reception/core/api/images';
import type {Kiosk} from '@reception/core/api/kiosks';
import type {Organisation} from '@reception/core/api/organisation';
import type {
  QuickReply,
  QuickReplyDraft,
} from '@reception/core/api/quickReplies';
import type {ImportReport} from '@reception/core/api/staffImport';
import type {FileKind, PickedFile} from 'services/pickedFile';
import {createRequest} from 'store/requests';

export type Invitation = Result<typeof accountApi.invite>;

export const saveSettings = createRequest<Partial<Organisation>, Organisation>(
  'admin/saveSettings',
);
export const sendTestNotice = createRequest<void, ChannelOutcome[]>(
  'admin/sendTestNotice',
);
export const loadDepartmentsOf = createRequest<string | null, Department[]>(
  'admin/loadDepartmentsOf',
);
export const invite = createRequest<string, Invitation>('admin/invite');

/** Gives those to whom the mail could not be sent. */
export const inviteAll = createRequest<void, string[]>('admin/inviteAll');

export const pairAnew = createRequest<string, Kiosk>('admin/pairAnew');
export const checkKiosks = createRequest('admin/checkKiosks');
export const loadDefaultReplies = createRequest<void, QuickReply[]>(
  'admin/loadDefaultReplies',
);
export const saveDefaultReplies = createRequest<
  QuickReplyDraft[],
  QuickReply[]
>('admin/saveDefaultReplies');
export const chooseFile = createRequest<FileKind, PickedFile | null>(
  'admin/chooseFile',
);

/** Gives the stored image's address. */
export const uploadImage = createRequest<
  {kind: ImageKind; file: PickedFile},
  string
>('admin/uploadImage');

export const importStaff = createRequest<
  {subCompanyId: string; file: PickedFile; dryRun: boolean},
  ImportReport
>('admin/importStaff');
