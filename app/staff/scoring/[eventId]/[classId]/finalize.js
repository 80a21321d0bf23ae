export { FinalizeScreen as default } from '@src/scoring/finalize/FinalizeScreen';
