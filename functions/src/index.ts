export { assignRole } from '@/functions/src/accounts/assign-role';
