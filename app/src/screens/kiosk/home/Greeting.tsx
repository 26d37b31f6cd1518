import {pickText} from '@reception/core/text/languages';
import type {ReactElement} from 'react';
import {useAppSelector} from 'store/hooks';
import {selectKioskConfig, selectVisitorLanguage} from 'store/kiosk/selectors';
import {useIsRoomy} from '../useIsRoomy';
import {BrandGreeting} from './BrandGreeting';

/** A kiosk with several sub-companies wears the first one's branding. */
export function Greeting(): ReactElement {
  const {organisation, subCompanies} = useAppSelector(selectKioskConfig);
  const language = useAppSelector(selectVisitorLanguage);
  const [brand] = subCompanies;
  return (
    <BrandGreeting
      small={!useIsRoomy()}
      name={brand?.name ?? organisation.name}
      logoUrl={brand?.logoUrl ?? null}
      welcome={pickText(
        brand?.welcomeText ?? {},
        language,
        organisation.defaultLanguage,
      )}
    />
  );
}
