export * from './approvals';
export * from './documentTypes';
export * from './payment';
export * from './shortages';
export * from './states';
