import '@/theme/global.css'
