import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';

interface Props {
  form: {otherFailure(): string | undefined};
}

/** Goes beside the submit button, where it is seen even when the field at fault has scrolled away. */
export function FormFailure({form}: Props): ReactElement | null {
  const message = form.otherFailure();
  return message ? <Banner tone="danger" message={message} /> : null;
}
