import { zodResolver } from '@hookform/resolvers/zod';
import { createErrorMap } from '@lingban/domain/validation/errorMap';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** A form validated by the domain schema that the server also applies. */
export function useSchemaForm(schema, defaultValues) {
  const { language } = useTranslation().i18n;
  return useForm({ resolver: zodResolver(schema, { error: createErrorMap(language) }), defaultValues });
}
