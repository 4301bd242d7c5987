import '@/theme/global.css'
import '@/theme/browser.css'
