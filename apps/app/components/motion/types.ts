import type { ReactNode } from 'react';

export interface MotionProps {
  children: ReactNode;
}

export interface SlideProps extends MotionProps {
  width: number;
  /** How far to the right of its own place it comes to rest. */
  offset: number;
}
