export * from './decimal';
export * from './typedNumbers';
