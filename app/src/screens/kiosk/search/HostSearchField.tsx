import {SearchField} from 'components/SearchField';
import type {TextBoxProps} from 'components/TextBox';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

export function HostSearchField(
  props: Omit<TextBoxProps, 'label'>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <SearchField
      testID="staff-search"
      label={t('search.label')}
      placeholder={t('search.placeholder')}
      {...props}
    />
  );
}
