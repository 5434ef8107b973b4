export * from './completion';
export * from './last-write';
export * from './merge';
export * from './schemas';
