export * from './frame';
export * from './hosted-engine';
export * from './web-view';
