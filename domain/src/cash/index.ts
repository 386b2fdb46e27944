export * from './entries';
export * from './settling';
