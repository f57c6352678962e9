export { AltitudeScreen as default } from '@/features/tools/altitude/AltitudeScreen';
