import {
  decimal,
  plusDays,
  productSchema,
  type CalendarDate,
  type ErpStock,
  type Packaging,
  type Product,
  type Promotion,
  type RebateRule,
} from '@vanround/domain';
import { z } from 'zod';

import { readTable } from './readTable';

const rowSchema = productSchema
  .pick({
    id: true,
    name: true,
    categoryId: true,
    unit: true,
    vatRate: true,
    netPrice: true,
    costPrice: true,
  })
  .extend({
    barcode: z.string().optional(),
    scaleCode: z.string().optional(),
    packagingId: z.string().optional(),
    inVan: z.string(),
  });

const rows = readTable('products.csv', rowSchema);

export const PRODUCTS: Product[] = rows.map((row) =>
  productSchema.parse({
    ...row,
    sku: row.id,
    barcodes: row.barcode ? [row.barcode] : [],
    weighted: row.scaleCode !== undefined,
    scaleCode: row.scaleCode ?? null,
    packagingId: row.packagingId ?? null,
  }),
);

export const PACKAGINGS: Packaging[] = [
  { id: 'CRATE', name: 'Crate', depositNet: '4.00' },
  { id: 'KEG', name: 'Keg', depositNet: '30.00' },
  { id: 'TRAY', name: 'Milk tray', depositNet: '2.50' },
];

const PACKAGING_IN_VAN = [
  { id: 'CRATE', inVan: '96' },
  { id: 'KEG', inVan: '11' },
  { id: 'TRAY', inVan: '14' },
];

export function vanStock(warehouseId: string, loads: number): ErpStock[] {
  return [...rows, ...PACKAGING_IN_VAN].map((row) => ({
    productId: row.id,
    warehouseId,
    qty: decimal(row.inVan).times(loads).toFixed(),
  }));
}

function rebate(
  rebateGroupId: string,
  on: { productId: string } | { categoryId: string },
  percent: string,
): RebateRule {
  const id = [rebateGroupId, ...Object.values(on)].join('-');
  return { id, rebateGroupId, productId: null, categoryId: null, ...on, percent };
}

export const REBATE_RULES = [
  rebate('shops', { categoryId: 'coffee' }, '5'),
  rebate('shops', { categoryId: 'drinks' }, '5'),
  rebate('shops', { categoryId: 'snacks' }, '3'),
  rebate('hospitality', { categoryId: 'beer' }, '8'),
  rebate('hospitality', { categoryId: 'coffee' }, '6'),
  rebate('hospitality', { productId: 'COF-102' }, '12'),
];

/** One promotion of each kind. */
export function promotionsAround(today: CalendarDate): Promotion[] {
  const period = { validFrom: plusDays(today, -30), validTo: plusDays(today, 365) };
  return [
    {
      ...period,
      id: 'juice-cases',
      name: '3 cases, 10% off',
      requiredItems: [{ productId: 'DRK-101', qty: '3' }],
      rewardType: 'percent',
      rewardValue: '10',
      rewardProductId: null,
    },
    {
      ...period,
      id: 'cups-and-lids',
      name: 'Cups and lids for €50',
      requiredItems: [
        { productId: 'SUP-101', qty: '1' },
        { productId: 'SUP-102', qty: '1' },
      ],
      rewardType: 'fixedPrice',
      rewardValue: '50.00',
      rewardProductId: null,
    },
    {
      ...period,
      id: 'free-popcorn',
      name: '4 crisps, popcorn free',
      requiredItems: [{ productId: 'SNK-101', qty: '4' }],
      rewardType: 'freeItem',
      rewardValue: '1',
      rewardProductId: 'SNK-104',
    },
  ];
}
