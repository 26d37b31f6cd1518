import type {DirectoryEntry} from '@reception/core/api/directory';
import {fullName} from '@reception/core/text/names';
import {Banner} from 'components/Banner';
import {Card} from 'components/Card';
import {ListRow} from 'components/ListRow';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChosenHost} from '../search/HostRow';

/** Who the notice is for: a person, or else reception. */
export function HostSummary({person}: {person?: DirectoryEntry}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Card flush>
        {person ? (
          <ChosenHost host={person} />
        ) : (
          <ListRow
            avatar={{name: '', icon: 'room-service-outline'}}
            title={t('common.reception')}
            detail={t('kiosk.confirm.receptionHint')}
          />
        )}
      </Card>
      {person?.status === 'holiday' && (
        <Banner
          testID="holiday-warning"
          message={t('kiosk.confirm.holiday', {host: fullName(person)})}
        />
      )}
    </>
  );
}
