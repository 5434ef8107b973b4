import { memo } from 'react';

import { Markdown } from '@/components/markdown/Markdown';

/** Markdown that is not parsed again for every keystroke in the editor beside it. */
export const Prose = memo(Markdown);
