import { MAX_SNIPPET_NAME_LENGTH, snippetSchema } from '@datacairn/core/sync';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/src/stores/toast.store';
import {
  saveSnippet,
  useHasRoomForSnippet,
  useSnippets,
  type SnippetDraft,
} from '@/src/sync/snippets';

const formSchema = z.object({ name: snippetSchema.shape.name.min(1) });

interface SaveDialogProps {
  draft: SnippetDraft;
  onSaved: (name: string) => void;
  onClose: () => void;
}

export function SaveDialog({ draft, onSaved, onClose }: SaveDialogProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: draft.name },
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const namesake = useSnippets().find(({ name }) => name === field.value.trim());
  const canSave = useHasRoomForSnippet() || namesake !== undefined;

  const submit = handleSubmit(({ name }) => {
    if (!canSave) return;
    saveSnippet({ ...draft, name, id: namesake?.id });
    showToast(t('playground.save.done'));
    onSaved(name);
    onClose();
  });

  return (
    <Dialog holdsInput title={t('playground.save.title')} onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        label={t('playground.save.name')}
        hint={namesake ? t('playground.save.nameTaken') : t('playground.save.hint')}
        error={fieldState.error && t('playground.save.badName', { limit: MAX_SNIPPET_NAME_LENGTH })}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submit()}
      />
      {!canSave && <Notice tone="warning" message={t('playground.save.full')} />}
      <Button
        disabled={!canSave}
        label={namesake ? t('playground.save.replace') : t('common.save')}
        onPress={() => void submit()}
      />
    </Dialog>
  );
}
