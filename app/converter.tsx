export { ConverterScreen as default } from '@/features/tools/converter/ConverterScreen';
