import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';

/** Binds a field to the form value at `name`, which must have the type `Value`. */
export interface FieldProps<Values extends FieldValues, Fields, Value> {
  control: Control<Values, unknown, Fields>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  isRequired?: boolean;
}
