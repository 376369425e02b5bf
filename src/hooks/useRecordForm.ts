import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useRef} from 'react';
import {useForm} from 'react-hook-form';
import type {
  DefaultValues,
  FieldPath,
  FieldValues,
  UseFormReturn,
} from 'react-hook-form';
import {AccessibilityInfo} from 'react-native';
import type {z} from 'zod';
import {useShowToast} from '../components/overlay';
import type {ToastContent} from '../components/overlay';
import type {ValidationIssue} from '../domain/validation';
import {useAppDispatch} from '../redux/hooks';
import type {Command} from '../redux/types';
import {createFailureToast} from './useRunCommand';

/** `Values` is what the user has typed and chosen; `Fields` is the parsed result. */
interface Options<Values extends FieldValues, Fields> {
  schema: z.ZodType<Fields, Values>;
  defaultValues: DefaultValues<Values>;
  /** The domain rules that involve several fields or other records. */
  validateFields?: (fields: Fields) => ValidationIssue[];
  createCommand: (fields: Fields) => Command;
  createToast: (fields: Fields) => ToastContent;
}

export interface RecordForm<
  Values extends FieldValues,
  Fields,
> extends UseFormReturn<Values, unknown, Fields> {
  /** Validates and commits the form. On any failure the input stays as it is. */
  saveRecord: (onSaved: (fields: Fields) => void) => Promise<void>;
  isSaved: () => boolean;
  /** Makes a saved form ready for another record. */
  startNextRecord: (values: Values) => void;
}

export function useRecordForm<
  Values extends FieldValues,
  Fields extends FieldValues,
>({
  schema,
  defaultValues,
  validateFields,
  createCommand,
  createToast,
}: Options<Values, Fields>): RecordForm<Values, Fields> {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const statusRef = useRef<'editing' | 'saving' | 'saved'>('editing');

  const fullSchema = schema.transform((fields, context) => {
    for (const {field, message} of validateFields?.(fields) ?? []) {
      context.addIssue({code: 'custom', path: field?.split('.'), message});
    }
    return fields;
  });
  const form = useForm<Values, unknown, Fields>({
    defaultValues,
    resolver: zodResolver(fullSchema),
    mode: 'onTouched',
    // The form scrolls to the first error instead, which leaves the keyboard as it is.
    shouldFocusError: false,
  });

  const {subscribe, trigger} = form;
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({errors = {}}) => {
          // A change of one field can resolve the error of another.
          const invalidNames = Object.keys(errors) as FieldPath<Values>[];
          if (invalidNames.length > 0) {
            trigger(invalidNames);
          }
        },
      }),
    [subscribe, trigger],
  );

  async function commitFields(
    fields: Fields,
    onSaved: (fields: Fields) => void,
  ): Promise<void> {
    // The second tap of a double tap finds the form saving or saved.
    if (statusRef.current !== 'editing') {
      return;
    }
    statusRef.current = 'saving';
    const result = await dispatch(createCommand(fields));
    if (result.status === 'saved') {
      statusRef.current = 'saved';
      showToast(createToast(fields));
      onSaved(fields);
    } else {
      statusRef.current = 'editing';
      showToast(createFailureToast(result));
    }
  }

  return {
    ...form,
    isSaved: () => statusRef.current === 'saved',
    startNextRecord: values => {
      form.reset(values);
      statusRef.current = 'editing';
    },
    saveRecord: onSaved =>
      form.handleSubmit(
        fields => commitFields(fields, onSaved),
        () =>
          AccessibilityInfo.announceForAccessibility(
            'Not saved. Check the marked fields.',
          ),
      )(),
  };
}
