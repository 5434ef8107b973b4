import { displayNameSchema } from '@datacairn/core/api';
import { MAX_NAME_LENGTH, nameProblem, undrawableCharacters } from '@datacairn/core/names';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';

const resolver = zodResolver(z.object({ name: displayNameSchema }));

interface NameFormProps {
  initialName: string;
  submitLabel: string;
  onSubmit: (name: string) => void;
}

export function NameForm({ initialName, submitLabel, onSubmit }: NameFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ resolver, defaultValues: { name: initialName } });
  const typed = form.watch('name');
  const problem = nameProblem(typed);
  const undrawable = problem ? [] : undrawableCharacters(typed);
  const submit = (): void => void form.handleSubmit(({ name }) => onSubmit(name))();

  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label={t('name.label')}
        hint={t('name.hint')}
        error={
          form.formState.isSubmitted && problem
            ? t(`name.problem.${problem}`, { max: MAX_NAME_LENGTH })
            : undefined
        }
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {undrawable.length > 0 && (
        <Notice
          tone="warning"
          message={t('name.undrawable', { characters: undrawable.join(' ') })}
        />
      )}
      <Button label={submitLabel} onPress={submit} />
    </>
  );
}
