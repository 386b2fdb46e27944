export * from './builders';
export * from './company';
export * from './phone/testPhone';
export * from './selling';
export * from './startDay';
