export * from './approvals';
export * from './counts';
export * from './documentTypes';
export * from './fiscalLines';
export * from './packaging';
export * from './payment';
export * from './shortages';
export * from './states';
