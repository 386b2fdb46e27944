export * from './draftLines';
export * from './margin';
export * from './origins';
export * from './priceLine';
export * from './priceLines';
export * from './totals';
export { giftProductId } from './offers';
