export { PointsRulesScreen as default } from '@src/standings/rules/PointsRulesScreen';
