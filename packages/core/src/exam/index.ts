export * from './draw';
export * from './score';
export * from './timing';
