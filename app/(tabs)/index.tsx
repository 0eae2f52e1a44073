export { BoardScreen as default } from '@/components/board/BoardScreen';
