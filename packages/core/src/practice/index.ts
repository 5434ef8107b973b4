export type { Card, PracticeLesson } from './cards';
export * from './days';
export { LAB_OUTCOMES } from './memory';
export * from './plan';
export * from './streak';
