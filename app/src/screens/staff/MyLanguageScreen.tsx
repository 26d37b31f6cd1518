import {LANGUAGES} from '@reception/core/text/languages';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from 'components/Card';
import {Choice} from 'components/Choice';
import {Page} from 'layouts/Page';
import {languageOptions} from 'screens/languageOptions';
import {useAppSelector} from 'store/hooks';
import {setMyLanguage} from 'store/people/sagas';
import {useRequest} from 'store/requests';
import {selectMe} from 'store/session/selectors';

export function MyLanguageScreen(): ReactElement {
  const {t} = useTranslation();
  const {language} = useAppSelector(selectMe);
  const [save] = useRequest(setMyLanguage, {snackbar: true});
  return (
    <Page>
      <Card>
        <Choice
          column
          label={t('staff.language.label')}
          options={languageOptions(LANGUAGES)}
          value={language}
          onChange={save}
        />
      </Card>
    </Page>
  );
}
