export * from './display-name';
export * from './drawable';
export * from './sign-in';
