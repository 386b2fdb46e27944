export * from './builders';
export * from './company';
export * from './fiscalPrinter';
export * from './phone/testPhone';
export * from './selling';
export * from './startDay';
