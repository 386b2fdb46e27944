export * from './account';
export * from './catalogue';
export * from './customers';
export * from './documents';
export * from './erp';
export * from './fields';
export * from './protocol';
export * from './tasks';
