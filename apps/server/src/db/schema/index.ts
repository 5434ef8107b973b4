export * from './accounts';
export * from './billing';
export * from './content';
export * from './exams';
export * from './progress';
export * from './rate-limits';
