export { DesignsScreen as default } from '../../features/designs/DesignsScreen';
