export * from './code';
export * from './html';
export * from './layout';
export * from './sharing';
export type * from './types';
