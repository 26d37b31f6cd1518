import {SECOND_MS} from '@reception/core/time/durations';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {kiosks} from 'store/admin/collections';
import {checkKiosks} from 'store/admin/requests';
import {selectSubCompaniesById} from 'store/admin/selectors';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import {RecordList} from '../components/RecordList';
import {SubCompanyGate} from '../components/SubCompanyGate';
import {usePolling} from '../components/usePolling';
import {useKioskState} from './useKioskState';

const POLL_EVERY_MS = 15 * SECOND_MS;

export function KioskList(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const subCompanies = useAppSelector(selectSubCompaniesById);
  const stateOf = useKioskState();
  usePolling(
    useCallback(() => dispatch(checkKiosks(undefined)), [dispatch]),
    POLL_EVERY_MS,
  );

  function whose([first = '', ...others]: string[]): string {
    const name = subCompanies.get(first)?.name ?? '';
    return others.length > 0
      ? t('admin.kiosks.andMore', {name, more: others.length})
      : name;
  }

  return (
    <SubCompanyGate>
      <RecordList
        collection={kiosks}
        addLabel={t('admin.kiosks.add')}
        empty={{
          icon: 'tablet',
          title: t('admin.kiosks.none'),
          hint: t('admin.kiosks.about'),
        }}
        row={(kiosk) => ({
          title: kiosk.name,
          avatar: {
            name: kiosk.name,
            icon: kiosk.outside ? 'door-closed-lock' : 'tablet',
          },
          detail: whose(kiosk.subCompanyIds),
          ...stateOf(kiosk),
        })}
      />
    </SubCompanyGate>
  );
}
