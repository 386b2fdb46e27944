export * from './dayReport';
export * from './settlementList';
