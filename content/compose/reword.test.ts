import { reword } from './reword';

const ROWS = [{ id: 'easter', style: 'priest', la: 'in hac die', en: 'on this day' }];

describe('reword', () => {
  it('changes the words of the language named, and no other', () => {
    expect(reword(ROWS, { en: { day: 'night' } })).toEqual([{ ...ROWS[0], en: 'on this night' }]);
  });

  it('refuses words that are not there', () => {
    expect(() => reword(ROWS, { la: { diem: 'noctem' } })).toThrow('la does not contain "diem"');
  });
});
