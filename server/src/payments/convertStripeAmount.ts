import type { Price } from '../../../src/domain/entitlement/Purchase';

// Stripe's minor units differ from those of Intl, for example for ISK and UGX.
// See https://docs.stripe.com/currencies.
const ZERO_DECIMAL_CURRENCIES = [
  'BIF',
  'CLP',
  'DJF',
  'GNF',
  'JPY',
  'KMF',
  'KRW',
  'MGA',
  'PYG',
  'RWF',
  'VND',
  'VUV',
  'XAF',
  'XOF',
  'XPF',
];
const THREE_DECIMAL_CURRENCIES = ['BHD', 'JOD', 'KWD', 'OMR', 'TND'];

function getDecimalCount(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

export function convertStripeAmount(minorUnitAmount: number, stripeCurrency: string): Price {
  const currency = stripeCurrency.toUpperCase();
  return { amount: minorUnitAmount / 10 ** getDecimalCount(currency), currency };
}
