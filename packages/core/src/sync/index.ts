export * from './activity';
export * from './batch';
export * from './clock';
export * from './protocol';
export * from './queue-entry';
export * from './snippet';
