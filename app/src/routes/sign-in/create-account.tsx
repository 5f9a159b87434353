export { CreateAccountScreen as default } from '../../features/auth/screens/CreateAccountScreen';
