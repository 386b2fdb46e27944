import { describe, expect, it } from 'vitest';

import { readCell } from '../cells';

describe('a cell as people write it', () => {
  it.each([
    ['number', '12.50', '12.5'],
    ['number', '12,50', '12.5'],
    ['number', '1 234,50', '1234.5'],
    ['number', '1\u00a0234,50', '1234.5'],
    ['number', '1.234,50', '1234.5'],
    ['number', '1,234.50', '1234.5'],
    ['number', "1'234.50", '1234.5'],
    ['number', '1,234,567', '1234567'],
    ['number', '0,125', '0.125'],
    ['number', '1.250', '1.25'],
    ['number', '9.9E-01', '0.99'],
    ['number', '.5', '0.5'],
    ['number', '€12.50', '12.5'],
    ['number', '12,50 zł', '12.5'],
    ['number', '-€12.50', '-12.5'],
    ['number', '(12.50)', '-12.5'],
    ['number', '12.50-', '-12.5'],
    ['number', '-0.00', '0'],
    ['percent', '23%', '23'],
    ['percent', '13,5 %', '13.5'],
    ['percent', '0.5%', '0.5'],
    ['percent', '0.00', '0'],
    ['integer', '30.0', 30],
    ['date', '2027-01-07', '2027-01-07'],
    ['date', '07.01.2027', '2027-01-07'],
    ['date', '7.1.27', '2027-01-07'],
    ['date', '25/01/2027', '2027-01-25'],
    ['date', '01/25/2027', '2027-01-25'],
    ['date', '03/03/2027', '2027-03-03'],
    ['date', '07-Jan-27', '2027-01-07'],
    ['date', 'January 7, 2027', '2027-01-07'],
    ['date', '20270107', '2027-01-07'],
    ['date', '2027-01-07 14:30:00', '2027-01-07'],
    ['yesNo', 'Yes', true],
    ['yesNo', 'FALSE', false],
    ['weekday', 'Thursday', 4],
    ['weekday', 'thu', 4],
    ['weekday', '7', 7],
    ['id', ' 00123 ', '00123'],
    ['id', '1234567890123456789', '1234567890123456789'],
    ['id', '="007"', '007'],
    ['id', '5E12', '5E12'],
    ['idList', '0036000291452, 96385074', ['0036000291452', '96385074']],
    ['textList', 'Count, then order | Leave', ['Count, then order', 'Leave']],
    ['text', 'NULL', null],
    ['idList', '', []],
  ])('as %s, %j is %j', (kind, text, value) => {
    expect(readCell(text, kind)).toEqual(value);
  });
});

describe('a cell that is ambiguous or wrong', () => {
  it.each([
    ['number', '1,234', 'could be 1234 or 1.234. Say which with --decimal-mark'],
    ['number', '12,34,5', 'is not a number'],
    ['number', '12 5', 'is not a number'],
    ['number', '10 PCS', 'is not a number'],
    ['number', '-', 'is not a number'],
    ['percent', '0.23', 'could be 23% or 0.23%'],
    ['integer', '1.5', 'is not a whole number'],
    ['date', '03/04/2027', 'could be 2027-04-03 or 2027-03-04. Say which with --date-order'],
    ['date', '30.02.2027', 'is not a date'],
    ['date', '46394', 'day number'],
    ['yesNo', 'maybe', 'is neither yes nor no'],
    ['weekday', '0', 'is not a weekday'],
    ['id', '5.9E+12', 'has lost its digits'],
    ['idList', '5,9E+12', 'has lost its digits'],
    ['text', '#REF!', "is a spreadsheet's error"],
  ])('as %s, %j %s', (kind, text, fault) => {
    expect(readCell(text, kind).message).toContain(fault);
  });
});

describe('an option settles what is ambiguous', () => {
  it.each([
    ['number', '1,234', { decimalMark: ',' }, '1.234'],
    ['number', '1,234', { decimalMark: '.' }, '1234'],
    ['number', '1.234', { decimalMark: ',' }, '1234'],
    ['date', '03/04/2027', { dateOrder: 'dmy' }, '2027-04-03'],
    ['date', '03/04/2027', { dateOrder: 'mdy' }, '2027-03-04'],
  ])('as %s, %j with %o is %s', (kind, text, notation, value) => {
    expect(readCell(text, kind, notation)).toBe(value);
  });
});
