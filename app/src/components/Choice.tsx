import type {ReactElement} from 'react';
import {Field, type InputProps} from './Field';
import {OptionPill, type Option} from './OptionPill';
import {Stack} from './Stack';

interface Props<Value> extends InputProps<Value> {
  options: readonly Option<NoInfer<Value>>[];
  /** One option a line. */
  column?: boolean;
}

export function Choice<Value>({
  options,
  value,
  onChange,
  column,
  testID,
  ...words
}: Props<Value>): ReactElement {
  return (
    <Field {...words}>
      <Stack
        row={!column}
        wrap={!column}
        gap={2}
        role="radiogroup"
        aria-label={words.label}
        testID={testID}>
        {options.map((option) => (
          <OptionPill
            key={String(option.value)}
            role="radio"
            option={option}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Stack>
    </Field>
  );
}
