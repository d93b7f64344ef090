import { randomUUID } from 'expo-crypto';
import { getIn, useFormik, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import type { Schema } from 'yup';

import { translateError } from '@/i18n';
import { getProblem } from '@/services/api';

interface FormOptions<Values> {
  initialValues: Values;
  schema?: Schema;
  /** `clientId` stays the same until a submission succeeds, so a retry never makes a second record. */
  onSubmit: (values: Values, clientId: string) => Promise<unknown>;
}

/** What FormScreen and FormSheet need from a form. */
export interface FormState {
  isSubmitting: boolean;
  /** An error that belongs to no visible field. */
  errorMessage?: string;
  hasFieldErrors: boolean;
  hasUnsavedInput: () => boolean;
  submit: () => Promise<void>;
}

/** Formik, with the server's refusal shown beside the field that it names. What was typed stays. */
export function useForm<Values extends FormikValues>({ initialValues, schema, onSubmit }: FormOptions<Values>) {
  const [clientId, setClientId] = useState(randomUUID);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isSaving = useRef(false);
  // Formik's setters start from the last render's values, so a second call in one handler would undo the first.
  const latestValues = useRef(initialValues);
  const formik = useFormik<Values>({
    initialValues,
    validationSchema: schema,
    async onSubmit(values, helpers) {
      if (isSaving.current) return;
      isSaving.current = true;
      setErrorMessage(undefined);
      try {
        await onSubmit(values, clientId);
        helpers.resetForm({ values: latestValues.current });
        setClientId(randomUUID());
      } catch (error) {
        const field = getProblem(error)?.field;
        if (field && field in values) helpers.setFieldError(field, translateError(error));
        else setErrorMessage(translateError(error));
      }
      isSaving.current = false;
    },
  });

  /** `path` may be nested, such as "lines[0].qty". */
  function getError(path: string): string | undefined {
    const error: unknown = getIn(formik.errors, path);
    return formik.submitCount > 0 && typeof error === 'string' ? error : undefined;
  }

  function setValue<Name extends keyof Values & string>(name: Name, value: Values[Name]) {
    latestValues.current = { ...latestValues.current, [name]: value };
    void formik.setValues(latestValues.current);
  }

  const state: FormState = {
    isSubmitting: formik.isSubmitting,
    errorMessage,
    hasFieldErrors: formik.submitCount > 0 && Object.keys(formik.errors).length > 0,
    hasUnsavedInput: () => formik.dirty && !isSaving.current,
    submit: async () => void (await formik.submitForm()),
  };
  return {
    ...state,
    values: formik.values,
    getError,
    setValue,
    getField: <Name extends keyof Values & string>(name: Name) => ({
      value: formik.values[name],
      onChange: (value: Values[Name]) => setValue(name, value),
      error: getError(name),
    }),
  };
}

export type Form<Values extends FormikValues> = ReturnType<typeof useForm<Values>>;
