import { clipText } from '@datacairn/core/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/src/i18n/use-format';
import { useCatalogue } from '@/src/queries/catalogue';

import type { Work } from '../desk';

const PREVIEW_CHARS = 120;

interface WorkRowProps {
  work: Work;
  title?: string;
  at: string | number;
  onOpen: (work: Work) => void;
}

/** A saved or earlier piece of code, which opens in the editor. */
export function WorkRow({ work, title, at, onOpen }: WorkRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const dataset = useCatalogue().data?.datasets.find(({ id }) => id === work.datasetId);
  const facts = [t(`editor.language.${work.language}`), dataset?.name, format.date(at)];
  return (
    <Touchable
      onPress={() => onOpen(work)}
      className="shrink grow gap-1 rounded-panel border border-line p-3 web:hover:bg-sunken"
    >
      {title !== undefined && <Text typeface="bold">{title}</Text>}
      <Text variant="code" numberOfLines={2} className="text-xs leading-5">
        {clipText(work.code.trim().replace(/\s+/g, ' '), PREVIEW_CHARS)}
      </Text>
      <Text variant="caption" typeface="regular" className="text-ink-muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Touchable>
  );
}
