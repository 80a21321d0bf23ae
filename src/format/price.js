import { joinDetails } from './text';

const SUMMARY_PRICE_COUNT = 2;

/** "Free", "$15" or "$12.50". */
export function formatPrice(priceCents) {
  if (priceCents === 0) return 'Free';
  const minimumFractionDigits = priceCents % 100 === 0 ? 0 : 2;
  return `$${(priceCents / 100).toLocaleString('en-US', { minimumFractionDigits })}`;
}

/** An event's `admissionSummary`: "Adult $25 · Kids free · 2 more". Empty when no price is listed. */
export function formatAdmissionSummary(prices) {
  if (prices.length === 0) return '';
  if (prices.every((price) => price.priceCents === 0)) return 'Free admission';
  const listedPrices = prices
    .slice(0, SUMMARY_PRICE_COUNT)
    .map((price) => `${price.label} ${formatPrice(price.priceCents).toLowerCase()}`);
  const remainingCount = prices.length - listedPrices.length;
  return joinDetails(...listedPrices, remainingCount > 0 && `${remainingCount} more`);
}
