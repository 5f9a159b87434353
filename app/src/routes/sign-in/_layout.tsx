export { SignInLayout as default } from '../../features/auth/SignInLayout';
