import type {ReactNode} from 'react';
import {formatInteger} from '../../utils/numberFormat';
import {Chip} from './Chip';
import {ChipBar} from './ChipBar';

interface Props<Value> {
  options: readonly {value: Value; label: string; count?: number}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single-choice list filter, with the number of matches on each chip. */
export function CountFilter<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <ChipBar>
      {options.map(option => (
        <Chip
          key={option.value}
          label={
            option.count === undefined
              ? option.label
              : `${option.label} ${formatInteger(option.count)}`
          }
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipBar>
  );
}
