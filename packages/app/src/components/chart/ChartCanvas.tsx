export { SkiaLayers as ChartCanvas } from '@/components/chart/SkiaLayers'
