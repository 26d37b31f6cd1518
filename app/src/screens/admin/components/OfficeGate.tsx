import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NotLoaded} from 'components/NotLoaded';
import {selectHasOffice, selectOfficeError} from 'store/admin/selectors';
import {officeOutdated} from 'store/admin/slice';
import {useAppDispatch, useAppSelector} from 'store/hooks';

/** Shows its screen once the organisation and its sub-companies are known. */
export function OfficeGate({children}: {children: ReactElement}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const hasOffice = useAppSelector(selectHasOffice);
  const error = useAppSelector(selectOfficeError);
  return hasOffice ? (
    children
  ) : (
    <NotLoaded
      error={error && t(`errors.${error}`)}
      onRetry={() => dispatch(officeOutdated())}
    />
  );
}
