export * from './calendar';
export * from './contracts';
export * from './format';
export * from './money';
export * from './search';
export * from './tasks';
