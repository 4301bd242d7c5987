export { NotFound as default } from '@/components/layout/NotFound'
