import { useState } from 'react';
import { z } from 'zod';
import type {
  AnswerOf,
  EndpointName,
  InputOf,
} from '@knotyard/contract/endpoints';
import { ApiError } from '../services/apiError';
import { describeError } from '../utils/describeError';
import { useWrite } from './useWrite';

interface Submission<Input> {
  submit: (input: Input) => void;
  faultIn: (field: keyof Input) => string | undefined;
  /** A failure that is no field's fault. */
  failure: string | undefined;
  clearFaults: () => void;
  isPending: boolean;
  disabled: boolean;
}

/** A form's write, checked first by the schema that the server checks it by. */
export const useSubmit = <
  Name extends EndpointName,
  Input extends InputOf<Name>,
>(
  name: Name,
  schema: z.ZodType<Input>,
  onSuccess: (answer: AnswerOf<Name>, input: InputOf<Name>) => void,
): Submission<Input> => {
  const [faults, setFaults] = useState<{ [Field in keyof Input]?: string[] }>(
    {},
  );
  const [failure, setFailure] = useState<string>();

  const { mutate, isPending, disabled } = useWrite(name, {
    quiet: true,
    onSuccess,
    onError: error => {
      const field = error instanceof ApiError && error.details.field;
      if (field) {
        setFaults(known => ({ ...known, [field]: [describeError(error)] }));
      } else {
        setFailure(describeError(error));
      }
    },
  });

  const clearFaults = (): void => {
    setFaults({});
    setFailure(undefined);
  };

  const submit = (input: Input): void => {
    if (disabled) {
      return;
    }
    clearFaults();
    const checked = schema.safeParse(input);
    if (checked.success) {
      mutate(checked.data);
    } else {
      setFaults(z.flattenError(checked.error).fieldErrors);
    }
  };

  return {
    submit,
    faultIn: field => faults[field]?.[0],
    failure,
    clearFaults,
    isPending,
    disabled,
  };
};
