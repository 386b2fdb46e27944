export * from './createFormat';
