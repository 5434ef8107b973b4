export * from './chart';
export * from './course';
export * from './dataset';
export * from './lab';
export * from './text';
