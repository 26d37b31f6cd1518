import {Banner} from 'components/Banner';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ApiErrorCode} from 'services/apiError';
import {useAppSelector} from 'store/hooks';
import {selectHelpPhone} from 'store/kiosk/selectors';

interface Props {
  code: ApiErrorCode;
  /** Absent when the notice is for reception already. */
  onTurnToReception?: () => void;
}

/** Why a notice did not go out, and what is left to try. */
export function SendProblem({code, onTurnToReception}: Props): ReactElement {
  const {t} = useTranslation();
  const phone = useAppSelector(selectHelpPhone);
  if (code !== 'unknown_host' && code !== 'host_limit') {
    return <Banner tone="danger" message={t(`errors.${code}`)} />;
  }
  if (onTurnToReception) {
    return (
      <Banner
        tone="danger"
        message={t(`errors.${code}`)}
        action={{
          label: t('kiosk.contactReception'),
          onPress: onTurnToReception,
        }}
      />
    );
  }
  const help = phone ? `\n${t('kiosk.helpPhone', {phone})}` : '';
  return (
    <Banner
      tone="danger"
      message={t('kiosk.waiting.receptionUnreachable') + help}
    />
  );
}
