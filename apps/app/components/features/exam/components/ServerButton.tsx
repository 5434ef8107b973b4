import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useServerBlock } from '@/src/exam/use-server-block';

/** For exams and checkout: disabled, with the reason, while the server's state is not known. */
export function ServerButton({ disabled = false, ...button }: ButtonProps): ReactNode {
  const reason = useServerBlock();
  return (
    <>
      <Button {...button} disabled={reason !== undefined || disabled} />
      {reason !== undefined && <Notice tone="warning" icon="cloud-off" message={reason} />}
    </>
  );
}
