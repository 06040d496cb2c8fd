import { rewordRows } from './reword';

const ROWS = [{ id: 'easter', style: 'priest', la: 'in hac die', en: 'on this day' }];

describe('rewordRows', () => {
  it('changes the words of the language named, and no other', () => {
    expect(rewordRows(ROWS, { en: { day: 'night' } })).toEqual([{ ...ROWS[0], en: 'on this night' }]);
  });

  it('passes over a language whose upstream could not be had', () => {
    expect(rewordRows(ROWS, { pt: { dia: 'noite' } })).toEqual(ROWS);
  });

  it('refuses words that are not there', () => {
    expect(() => rewordRows(ROWS, { la: { diem: 'noctem' } })).toThrow('does not contain "diem"');
  });
});
