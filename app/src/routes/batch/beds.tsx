export { BedsScreen as default } from '../../features/batch/beds/BedsScreen';
