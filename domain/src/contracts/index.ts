export * from './account';
export * from './customers';
export * from './erp';
export * from './fields';
export * from './protocol';
export * from './tasks';
