/** The routes of the purchase server that the app calls. */
export const PURCHASE_API_PATHS = {
  product: '/v1/product',
  purchases: '/v1/purchases',
  verify: '/v1/purchases/verify',
} as const;

/** The deep link that closes the checkout browser. It carries no data. */
export const CHECKOUT_RETURN_URL = 'speakertimer://checkout-return';
