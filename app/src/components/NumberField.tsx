import {useState, type ReactElement} from 'react';
import {TextField, type TextFieldProps} from './TextField';

interface Props extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null | undefined;
  onChange: (value: number | null) => void;
}

const read = (text: string): number | null =>
  text.trim() ? Number(text) : null;

/** Text that is no number stays as typed and is reported as NaN, which a schema refuses. */
export function NumberField({
  value = null,
  onChange,
  ...rest
}: Props): ReactElement {
  const [typed, setTyped] = useState('');
  return (
    <TextField
      inputMode="numeric"
      {...rest}
      value={Object.is(read(typed), value) ? typed : String(value ?? '')}
      onChange={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
    />
  );
}
