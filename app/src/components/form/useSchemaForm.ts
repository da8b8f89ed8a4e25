import { createErrorMap } from '@cleartide/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useFormatter } from '../../i18n/hooks';

/** Creates a form that one of core's schemas validates, with errors in the user's language and units. */
export function useSchemaForm<Input extends FieldValues, Output>(
  createSchema: () => z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>
) {
  const formatter = useFormatter();
  return useForm<Input, unknown, Output>({
    defaultValues,
    // The schema is built when it is needed, so that it always has the current units.
    resolver: (...resolverArguments) =>
      zodResolver(createSchema(), { error: createErrorMap(formatter) })(...resolverArguments),
  });
}
