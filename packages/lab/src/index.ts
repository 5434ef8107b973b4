export * from './engine/manifest';
export * from './engine/types';
