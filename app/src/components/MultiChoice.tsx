import xor from 'lodash/xor';
import type {ReactElement} from 'react';
import {Field, type InputProps} from './Field';
import {OptionPill, type Option} from './OptionPill';
import {Stack} from './Stack';

export interface MultiChoiceProps<Value> extends InputProps<Value[]> {
  options: readonly Option<NoInfer<Value>>[];
}

export function MultiChoice<Value>({
  options,
  value = [],
  onChange,
  testID,
  ...words
}: MultiChoiceProps<Value>): ReactElement {
  return (
    <Field {...words}>
      <Stack
        row
        wrap
        gap={2}
        role="group"
        aria-label={words.label}
        testID={testID}>
        {options.map((option) => (
          <OptionPill
            key={String(option.value)}
            role="checkbox"
            option={option}
            checked={value.includes(option.value)}
            onPress={() => onChange(xor(value, [option.value]))}
          />
        ))}
      </Stack>
    </Field>
  );
}
