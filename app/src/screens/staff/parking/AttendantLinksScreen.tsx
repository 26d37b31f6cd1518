import type {AttendantLink} from '@reception/core/api/parking';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {PagedList} from 'components/PagedList';
import {Text} from 'components/Text';
import {Page} from 'layouts/Page';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showMessage} from 'store/feedback/slice';
import {useAppDispatch} from 'store/hooks';
import {linkList, revokeLink} from 'store/parking/attendantLinks';
import {useRequest} from 'store/requests';
import {useLiveList} from '../useLiveList';
import {useOfficeTime} from '../useOfficeTime';
import {NewLinkSheet} from './NewLinkSheet';

export function AttendantLinksScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const officeTime = useOfficeTime();
  const list = useLiveList(linkList);
  const [isMaking, setMaking] = useState(false);
  const [doomed, setDoomed] = useState<AttendantLink>();
  const [revoke, revoking] = useRequest(revokeLink, {snackbar: true});
  const about = t('parking.links.about');

  // No event tells of another admin's links.
  useEffect(() => {
    dispatch(linkList.refreshed());
  }, [dispatch]);

  async function confirmRevoke(id: string) {
    const {ok} = await revoke(id);
    setDoomed(undefined);
    if (ok) {
      dispatch(showMessage(t('parking.links.revoked')));
    }
  }

  return (
    <Page
      scroll={false}
      footer={
        <Button
          icon="plus"
          label={t('parking.links.make')}
          onPress={() => setMaking(true)}
        />
      }>
      <PagedList
        {...list}
        header={list.items.length > 0 && <Text color="muted">{about}</Text>}
        empty={{
          icon: 'link-variant',
          title: t('parking.links.empty'),
          hint: about,
        }}
        renderItem={(link) => (
          <ListRow
            testID="attendant-link-row"
            avatar={{name: '', icon: 'link-variant'}}
            title={link.name}
            detail={t('parking.links.made', {
              time: officeTime(link.createdAt),
            })}
            trailing={
              <IconButton
                icon="trash-can-outline"
                color="danger"
                label={t('parking.links.revokeNamed', {name: link.name})}
                onPress={() => setDoomed(link)}
              />
            }
          />
        )}
      />
      {isMaking && <NewLinkSheet onClose={() => setMaking(false)} />}
      {doomed && (
        <ConfirmSheet
          danger
          visible
          title={t('parking.links.revokeNamed', {name: doomed.name})}
          message={t('parking.links.revokeMessage')}
          confirmLabel={t('parking.links.revoke')}
          busy={revoking}
          onConfirm={() => confirmRevoke(doomed.id)}
          onCancel={() => setDoomed(undefined)}
        />
      )}
    </Page>
  );
}
