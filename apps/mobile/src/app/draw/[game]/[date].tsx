export { DrawScreen as default } from '@/features/results/detail/draw-screen';
