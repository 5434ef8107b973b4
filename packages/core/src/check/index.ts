export * from './expected';
export * from './limits';
export * from './outcome';
export * from './table';
export type * from './verdict';
