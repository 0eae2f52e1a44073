export { BackupScreen as default } from '@/components/data/BackupScreen';
