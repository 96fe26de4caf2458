import { calculateBalance, getPaymentStatus } from './balance';

describe('getPaymentStatus', () => {
  it.each([
    ['unpaid', 100, 0, 0],
    ['partlyPaid', 100, 40, 0],
    ['paid', 100, 100, 0],
    ['owes', 100, 120, 0],
    ['owes', -60, 0, 0],
    ['debtCarried', -60, 0, 60],
    ['nothingDue', 0, 0, 0],
  ])(
    'is %s for net %i, paid %i and carried %i',
    (expectedStatus, net, paidAmount, carriedAmount) => {
      const balance = calculateBalance(net, { paidAmount, carriedAmount });

      expect(getPaymentStatus(balance)).toBe(expectedStatus);
    },
  );
});
