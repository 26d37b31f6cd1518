import {Card} from 'components/Card';
import {Text} from 'components/Text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CredentialsForm} from 'screens/welcome/components/CredentialsForm';
import {leaveKioskMode} from 'store/session/requests';
import {KioskPage} from './components/KioskPage';

export function LeaveKioskModeScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <KioskPage title={t('kiosk.leave.title')}>
      <Card>
        <Text color="muted">{t('kiosk.leave.hint')}</Text>
        <CredentialsForm
          request={leaveKioskMode}
          submitLabel={t('kiosk.leave.title')}
        />
      </Card>
    </KioskPage>
  );
}
