export { showToast } from '@/components/ui/toast/show-toast'
export { Toasts } from '@/components/ui/toast/Toasts'
