import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';

import { PinnedBar, type PinnedBarProps } from './PinnedBar';

interface PagerBarProps extends Pick<PinnedBarProps, 'width' | 'followsTap'> {
  /** Absent on the first page. */
  onPrevious: (() => void) | undefined;
  previousLabel?: string;
  next: ButtonProps;
}

export function PagerBar({ onPrevious, previousLabel, next, ...bar }: PagerBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PinnedBar {...bar}>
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
