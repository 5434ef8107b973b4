import type { Snippet } from '@datacairn/core/sync';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { deleteSnippet, useSnippets } from '@/src/sync/snippets';

import type { Work } from '../desk';
import { WorkRow } from './WorkRow';

interface SnippetListProps {
  onOpen: (work: Work) => void;
}

function SnippetRow({ snippet, onOpen }: SnippetListProps & { snippet: Snippet }): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const { id, name, language, code, dataset_id: datasetId, updated_at } = snippet;
  return (
    <>
      <View className="flex-row items-center gap-2">
        <WorkRow
          work={{ name, language, code, datasetId }}
          title={name}
          at={updated_at}
          onOpen={onOpen}
        />
        <IconButton
          icon={isAsking ? 'x' : 'trash-2'}
          label={isAsking ? t('common.cancel') : t('playground.delete.label', { name })}
          onPress={() => setIsAsking(!isAsking)}
        />
      </View>
      {isAsking && (
        <Notice tone="danger" icon="trash-2" message={t('playground.delete.question')}>
          <Button
            size="small"
            variant="secondary"
            className="mt-1 self-start"
            label={t('playground.delete.confirm')}
            onPress={() => deleteSnippet(id)}
          />
        </Notice>
      )}
    </>
  );
}

export function SnippetList({ onOpen }: SnippetListProps): ReactNode {
  const { t } = useTranslation();
  const snippets = useSnippets();
  if (snippets.length === 0) {
    return <EmptyState icon="bookmark" message={t('playground.noSnippets')} className="py-4" />;
  }
  return (
    <View className="gap-2">
      {snippets.map((snippet) => (
        <SnippetRow key={snippet.id} snippet={snippet} onOpen={onOpen} />
      ))}
    </View>
  );
}
