export * from './readBarcode';
