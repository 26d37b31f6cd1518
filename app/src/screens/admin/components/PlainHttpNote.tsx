import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from 'components/Banner';
import {serverAddress} from 'services/server';

// Browsers trust their own machine as they do HTTPS.
const PLAIN_HTTP = /^http:\/\/(?!(localhost|127\.[\d.]+|\[::1\])(:|$))/;

export function PlainHttpNote(): ReactElement | null {
  const {t} = useTranslation();
  return PLAIN_HTTP.test(serverAddress()) ? (
    <Banner icon="lock-open-outline" message={t('admin.plainHttp')} />
  ) : null;
}
