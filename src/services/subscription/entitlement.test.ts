import { standingOf } from './entitlement';
import { PRODUCT_IDS } from './products';

const checkedAt = '2027-06-01T12:00:00.000Z';
const standingAt = (time, fields) =>
  standingOf({ active: true, productId: PRODUCT_IDS.month, expiresAt: null, checkedAt, ...fields }, new Date(time));

it('holds for 7 days past its expiry, and no longer', () => {
  const dated = { expiresAt: '2027-06-10T12:00:00.000Z' };
  expect(standingAt('2027-06-17T12:00Z', dated)).toBe('active');
  expect(standingAt('2027-06-17T12:01Z', dated)).toBe('unverified');
});

it.each([
  ['month', '2027-07-08'],
  ['year', '2028-06-08'],
])('counts a %s from the last check in a cache that has no date of expiry or purchase', (period, lastDay) => {
  const plan = { productId: PRODUCT_IDS[period] };
  expect(standingAt(`${lastDay}T12:00Z`, plan)).toBe('active');
  expect(standingAt(`${lastDay}T12:01Z`, plan)).toBe('unverified');
});

it.each([
  ['in a trial', 'year', '2027-05-30', 14, '2027-06-20'],
  ['after a trial', 'year', '2027-05-01', 14, '2028-05-22'],
  ['with no trial', 'year', '2027-05-30', 0, '2028-06-06'],
  ['on the eve of a renewal', 'year', '2025-06-02', 0, '2027-06-09'],
  ['after many renewals', 'month', '2026-01-03', 7, '2027-06-17'],
  ['in what may be a trial taken on another phone', 'year', '2027-05-30', undefined, '2027-07-07'],
  ['on a clock that is behind the store’s', 'month', '2027-06-02', 0, '2027-07-09'],
])('works out the period’s end %s', (_, period, day, trialDays, lastDay) => {
  const plan = { productId: PRODUCT_IDS[period], purchasedAt: `${day}T12:00:00.000Z`, trialDays };
  expect(standingAt(`${lastDay}T10:00Z`, plan)).toBe('active');
  expect(standingAt(`${lastDay}T14:00Z`, plan)).toBe('unverified');
});

it('counts from the check where the store vouched for it after its expiry', () => {
  const inGrace = { expiresAt: '2027-05-20T12:00:00.000Z' };
  expect(standingAt('2027-06-08T12:00Z', inGrace)).toBe('active');
  expect(standingAt('2027-06-08T12:01Z', inGrace)).toBe('unverified');
});

it('does not shut out a subscriber whose clock is set back', () => {
  expect(standingAt('2001-01-01T00:00Z')).toBe('active');
});

it('allows no days after the store has said no', () => {
  expect(standingAt(checkedAt, { active: false })).toBe('none');
});
