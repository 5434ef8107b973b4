export * from './auth';
export * from './billing';
export * from './catalogue';
export * from './certificates';
export * from './config';
export * from './errors';
export * from './exams';
export * from './profile';
