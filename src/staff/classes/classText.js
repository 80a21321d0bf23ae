import { capitalizeText, formatWeight, joinDetails } from '@src/format/text';

/** "Tractor · 10,000 lb". */
export function formatClassDetails({ vehicleType, weightLimitLb }) {
  return joinDetails(capitalizeText(vehicleType), weightLimitLb && formatWeight(weightLimitLb));
}
