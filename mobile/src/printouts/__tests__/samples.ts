import { createFormat, totalsOf } from '@vanround/domain';

const company = {
  name: 'Harbour Provisions Ltd',
  address: 'Unit 4, Dock Road, Northquay',
  taxId: 'IE 6388047V',
  bankAccount: 'IE29 AIBK 9311 5212 3456 78',
  currency: 'EUR',
  locale: 'en-IE',
  timeZone: 'Europe/Dublin',
};

export function onPaper(paper = 'a4') {
  const user = { name: 'Aoife Brennan', warehouseId: 'van' };
  const warehouses = [
    { id: 'van', name: 'Van 07' },
    { id: 'depot', name: 'Dock Road depot' },
  ];
  return { account: { user, company, warehouses }, format: createFormat(company), paper };
}

export function aLine(values = {}) {
  return {
    name: 'Ground coffee',
    sku: 'COF-500',
    unit: 'pack',
    weighted: false,
    qty: '2',
    unitNet: '10.00',
    rebatePct: '5',
    discountPct: '0',
    vatRate: '23',
    lineNet: '19.00',
    lineVat: '4.37',
    lineGross: '23.37',
    ...values,
  };
}

export function aDocument({ lines = [aLine()], ...values } = {}) {
  return {
    type: 'invoice',
    number: 'INV/07A/00041',
    state: 'sent',
    buyer: { name: 'Corner Larder', address: '14 Bridge Street', taxId: 'IE 4821937T' },
    priceMode: 'net',
    paymentMethod: 'cash',
    warehouseId: 'van',
    otherWarehouseId: 'depot',
    issueDate: '2027-01-07',
    note: '',
    lines,
    ...totalsOf(lines),
    ...values,
  };
}

export function aCashEntry(values = {}) {
  return {
    number: 'CIN/07A/00003',
    state: 'sent',
    direction: 'in',
    amount: '120.00',
    customerName: 'Corner Larder',
    issueDate: '2027-01-07',
    createdAt: '2027-01-07T09:42:00Z',
    note: '',
    settlements: [],
    ...values,
  };
}

/** The words of a page in reading order, with one space between them. */
export function wordsOf({ html }) {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}
