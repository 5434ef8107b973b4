import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';

import type { ColumnWidth } from './Column';
import { PinnedBar } from './PinnedBar';

interface PagerBarProps {
  width?: ColumnWidth;
  /** Absent on the first page. */
  onPrevious: (() => void) | undefined;
  previousLabel?: string;
  next: ButtonProps;
}

export function PagerBar({ width, onPrevious, previousLabel, next }: PagerBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PinnedBar width={width}>
      {onPrevious && (
        <Button
          variant="secondary"
          className="grow md:min-w-40 md:grow-0"
          label={previousLabel ?? t('common.previous')}
          onPress={onPrevious}
        />
      )}
      <Button className="ms-auto grow-[2] md:min-w-48 md:grow-0" {...next} />
    </PinnedBar>
  );
}
